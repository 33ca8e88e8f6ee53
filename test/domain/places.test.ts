import fc from 'fast-check';
import { answered, everyoneIn, filled, NOBODY_YET, promotedBetween } from '@/domain/participants';

const maximum = fc.option(fc.integer({ min: 1, max: 5 }));
const answer = fc.record({ userId: fc.constantFrom(...'ABCDEFGH'), going: fc.boolean() });
const step = fc.oneof({ arbitrary: answer, weight: 5 }, fc.record({ maxParticipants: maximum }));

function holdsOver(maxParticipants, history) {
  let places = { ...NOBODY_YET, maxParticipants };
  const arrivals = new Set();
  for (const { userId, going, ...edit } of history) {
    const before = places;
    places = userId ? answered(before, userId, going) : filled({ ...before, ...edit });
    if (going) arrivals.add(userId);
    else arrivals.delete(userId);

    const staying = before.acceptedIds.filter((id) => arrivals.has(id));
    const room = Math.max(places.maxParticipants ?? Infinity, staying.length);
    expect(everyoneIn(places)).toEqual([...arrivals]);
    expect(places.acceptedIds).toEqual([...arrivals].slice(0, room));
    expect(places.acceptedCount).toBe(places.acceptedIds.length);
    const newcomers = places.acceptedIds.slice(staying.length);
    expect(promotedBetween(before, places)).toEqual(newcomers.filter((id) => id !== userId));
  }
}

test('over any history, places go in order of arrival, none stays empty and nobody is turned out', () => {
  const histories = fc.array(step, { maxLength: 40, size: 'max' });
  fc.assert(fc.property(maximum, histories, holdsOver), { seed: 4710, numRuns: 200 });
});
