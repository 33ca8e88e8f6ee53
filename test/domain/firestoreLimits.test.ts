import fc from 'fast-check';

import { inCommits } from '@/functions/src/calendarImport/commits';
import { audienceChunks } from '@/lib/api/audienceChunks';

test('no query has more than 30 alternatives, or more than 100 filters and sorts', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  const holds = (audienceCount, equalityCount, valueCount) => {
    const audiences = Array.from({ length: audienceCount }, (_, index) => `group:${index}`);
    const anyOf = ['visibility', 'in', Array(valueCount).fill('')];
    const filters = [...Array(equalityCount).fill(['type', '==', 'news']), anyOf];
    const chunks = audienceChunks(audiences, filters);

    expect(chunks.flat()).toEqual(audiences);
    const alternatives = chunks[0].length * valueCount;
    expect(alternatives).toBeLessThanOrEqual(30);
    expect(alternatives * (filters.length + 1) + 3).toBeLessThanOrEqual(100);
  };
  fc.assert(fc.property(upTo(200), upTo(5), upTo(4), holds), { seed: 1 });
});

test('an import writes fewer dates at once when each brings a long text to index', () => {
  const sizesOf = (count, dateAt) => {
    const steps = Array.from({ length: count }, (_, at) => ({
      date: { place: '', ...dateAt(at) },
    }));
    return inCommits(steps).map((commit) => commit.length);
  };
  const description = 'x'.repeat(5000);
  expect(sizesOf(250, (at) => ({ title: `Match ${at}`, description: '' }))).toEqual([200, 50]);
  expect(sizesOf(52, () => ({ title: 'Rehearsal', description }))).toEqual([52]);
  expect(sizesOf(7, (at) => ({ title: `Lecture ${at}`, description }))).toEqual([3, 3, 1]);
});
