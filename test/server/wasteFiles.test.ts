import { formatISO } from 'date-fns/formatISO';
import { calendarFile } from '@/dev/demo/calendarFiles';
import { readingAt } from '@/domain/time/zone';
import { collectionDays } from '@/domain/waste/zone';
import { calendarFeed, calendarLink } from '@/functions/src/calendars/subscription';
import { wasteZones } from '@/functions/src/core/collections';
import { importWasteDays } from '@/functions/src/waste/importWasteDays';
import { SAVED_AT, savedCalendar } from '../support/savedCalendars';
import { read, refusalOf, server } from '../support/server';
import { chooseZone, foundZone } from '../support/waste';

let clerk, zone;

beforeEach(async () => {
  server.time = SAVED_AT;
  const village = await server.foundVillage();
  clerk = await village.resident('Sandra');
  zone = await foundZone(clerk, village.balsthal.id);
});

const send = (ics) => clerk.call(importWasteDays, { ...zone, ics });
const saved = (name) => savedCalendar(`waste-${name}`);
const readZone = () => read(wasteZones().doc(zone.zoneId));
const dayText = (day) => formatISO(readingAt(day), { representation: 'date' });
const stored = async () =>
  (await readZone()).pickups.map(({ day, kind }) => `${dayText(day)} ${kind}`);

/** From lines as `stored` gives them, perhaps with further lines of the entry. */
function fileOf(...dates) {
  const entryOf = ([day, title, ...lines]) => ({
    title,
    day: Date.parse(day),
    uid: day + title,
    lines,
  });
  return calendarFile(...dates.map((date) => entryOf(date.split(' '))));
}

test.each([
  ['one after the other', async ([first, second]) => [await send(first), await send(second)]],
  ['at once', send],
])('a file for each kind adds up, %s', async (_, sendAll) => {
  await sendAll([saved('per-kind-1'), saved('per-kind-2')]);
  expect(await stored()).toEqual([
    '2027-03-02 Kehricht',
    '2027-03-09 Kehricht',
    '2027-03-17 Karton',
  ]);
});

test('a date that strays into the new year leaves the rest of that year', async () => {
  await send(saved('new-year-next'));
  expect((await send(saved('new-year'))).cancelled).toEqual([]);
  expect((await stored()).slice(-2)).toEqual(['2028-01-08 Kehricht', '2028-01-15 Kehricht']);
});

test('a file replaces its kinds from its first date to its last, past ones included', async () => {
  await send(fileOf('2027-01-12 Glas', '2027-02-02 Papier', '2027-03-09 Glas', '2027-06-01 Glas'));
  await send(fileOf('2027-01-05 Glas', '2027-02-16 Glas', '2027-04-06 Metall'));
  expect(await stored()).toEqual([
    '2027-02-02 Papier',
    '2027-02-16 Glas',
    '2027-04-06 Metall',
    '2027-06-01 Glas',
  ]);
});

test('files that come together each have their own kinds and span', async () => {
  await send(fileOf('2027-06-01 Karton'));
  const files = [
    fileOf('2027-03-02 Glas', '2027-09-07 Glas'),
    fileOf('2027-05-04 Glas'),
    fileOf('2028-02-01 Karton'),
  ];
  expect((await send(files)).cancelled).toEqual([]);
  expect(await stored()).toHaveLength(5);
});

test('one file that is no calendar stops all that came with it', async () => {
  expect(await refusalOf(send([saved('per-kind-1'), 'Datum;Art']))).toBe('notACalendar');
  expect(await stored()).toEqual([]);
});

test('a broken entry is named and cancels nothing, unlike a cancelled one', async () => {
  await send(fileOf('2027-03-02 Glas', '2027-03-09 Glas', '2027-03-10 Papier'));
  const report = await send(
    fileOf(
      '2027-03-02 Glas',
      '2027-03-09 Glas DURATION:lang',
      '2027-03-10 Papier STATUS:CANCELLED',
      '2027-03-16 Glas',
    ),
  );
  expect(report).toMatchObject({ unreadable: ['Glas'], cancelled: [{ title: 'Papier' }] });
  expect(await stored()).toEqual(['2027-03-02 Glas', '2027-03-09 Glas', '2027-03-16 Glas']);
});

test('a date in a title is no part of the kind', async () => {
  const { added } = await send(saved('date-in-title'));
  expect(added.map(({ title }) => title)).toEqual(Array(31).fill('Kehricht'));
});

test('a title with two kinds gives both, also where the zone had it as one', async () => {
  const pickups = [{ day: Date.parse('2027-03-09T00:00+01:00'), kind: 'Kehricht, Karton' }];
  await wasteZones().doc(zone.zoneId).update({ pickups });
  await send(saved('two-kinds'));
  expect(await stored()).toEqual([
    '2027-03-02 Kehricht',
    '2027-03-09 Kehricht',
    '2027-03-09 Karton',
    '2027-03-16 Karton',
  ]);
});

test('a collection of several days shows until its last, with one reminder', async () => {
  const april = (day, time = '00:00') => Date.parse(`2027-04-${day}T${time}+02:00`);
  await chooseZone(clerk, zone.zoneId);
  const { added } = await send(saved('several-days'));
  expect(added).toMatchObject([{ startsAt: april('05'), endsAt: april('10') }]);

  const reminderCounts = [];
  for (const day of ['03', '04', '05', '08']) {
    server.time = april(day, '18:00');
    await server.runJobs();
    reminderCounts.push(server.pushes.filter(({ to }) => to === clerk.id).length);
  }
  expect(reminderCounts).toEqual([0, 1, 1, 1]);
  expect((await send(saved('several-days'))).unchangedCount).toBe(1);
  expect(collectionDays(await readZone(), april('09'))).toEqual([
    { day: april('05'), lastDay: april('09'), kinds: ['Häckseldienst'] },
  ]);
  expect(collectionDays(await readZone(), april('10'))).toEqual([]);

  const { url } = await clerk.call(calendarLink, {});
  const { body } = await calendarFeed.answer(server.services, url);
  expect(body).toContain('DTSTART;VALUE=DATE:20270405\r\nDTEND;VALUE=DATE:20270410');
});
