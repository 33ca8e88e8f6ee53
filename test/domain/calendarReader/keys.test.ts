import { changedRehearsal, event, keys, read, rehearsals } from './fixtures';

const fair = event('UID:fair', 'SUMMARY:Chilbi', 'DTSTART:20270904T100000');

test('a single date keeps its key when it is moved and renamed', () => {
  const moved = event('UID:fair', 'SUMMARY:Herbstchilbi', 'DTSTART;VALUE=DATE:20271002');
  expect(keys(read(moved))).toEqual(keys(read(fair)));
});

test('the dates of a series keep their own keys when one is moved, or all start later', () => {
  const before = keys(read(rehearsals()));
  const change = changedRehearsal('20270329T180000Z', '20270330T090000', 'SUMMARY:Hauptprobe');
  expect(new Set(before).size).toBe(3);
  expect(keys(read(rehearsals(), change))).toEqual(before);
  expect(keys(read(rehearsals().replace('T200000', 'T203000')))).toEqual(before);
});

test('only the latest revision of an entry counts', () => {
  const revised = event('UID:fair', 'SUMMARY:Chilbi', 'DTSTART:20270911T100000', 'SEQUENCE:1');
  expect(read(revised, fair)).toEqual(read(revised));
});

describe.each([
  ['no UID', []],
  ['the same UID', ['UID:waste']],
])('entries with %s', (_, uid) => {
  const entries = [
    ['SUMMARY:Papier', 'DTSTART:20270601'],
    ['SUMMARY:Karton', 'DTSTART:20270601', 'SEQUENCE:1'],
    ['SUMMARY:Papier', 'DTSTART:20270701', 'LOCATION:Oberdorf'],
    ['SUMMARY:Papier', 'DTSTART:20270701', 'LOCATION:Unterdorf'],
  ].map((lines) => event(...uid, ...lines));

  test('stay distinct, while an exact copy counts once', () => {
    const dates = read(...entries, entries[0]);
    expect(dates).toHaveLength(4);
    expect(new Set(keys(dates)).size).toBe(4);
  });

  test('stay distinct when only their rules differ', () => {
    const series = (rule) => event(...uid, 'DTSTART:20270601', `RRULE:FREQ=${rule};COUNT=2`);
    expect(new Set(keys(read(series('WEEKLY'), series('MONTHLY')))).size).toBe(4);
  });

  test('keep their keys when the file is reordered and grows', () => {
    const added = event(...uid, 'SUMMARY:Papier', 'DTSTART:20270501');
    const later = read(added, ...[...entries].reverse());
    expect(later).toEqual(expect.arrayContaining(read(...entries)));
  });
});
