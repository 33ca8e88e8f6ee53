import { calendarFile } from '@/dev/demo/calendarFiles';
import { readCalendar } from '@/functions/src/calendarImport/reader/readCalendar';
import { calendarFeed, calendarLink } from '@/functions/src/calendars/subscription';
import { notificationPrefs, users, wasteZones } from '@/functions/src/core/collections';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { importWasteDays } from '@/functions/src/waste/importWasteDays';
import { deleteWasteZone, removeWasteKind, saveWasteZone } from '@/functions/src/waste/manageZones';
import { admit } from '../support/groups';
import { read, refusalOf, server } from '../support/server';
import { chooseZone, foundZone } from '../support/waste';

/** Summer time begins on Sunday the 29th. */
const march = (day, time = '12:00') => Date.parse(`2037-03-${day}T${time}+0${day < 29 ? 1 : 2}:00`);
const pickup = (title, day) => ({ title, day, uid: `${title}${day}` });

let village, clerk, anna, zone;

beforeEach(async () => {
  server.time = march(20);
  village = await server.foundVillage();
  [clerk, anna] = [await village.resident('Sandra'), await village.resident('Anna')];
  zone = await foundZone(clerk, village.balsthal.id);
  await chooseZone(anna, zone.zoneId);
});

const send = (entries, dryRun = false) =>
  clerk.call(importWasteDays, { ...zone, ics: calendarFile(...entries), dryRun });
const stored = async () => (await read(wasteZones().doc(zone.zoneId))).pickups;

async function remindersBy(time, person = anna) {
  server.time = time;
  await server.runJobs();
  return server.pushes.filter(({ to }) => to === person.id).map(({ payload }) => payload.body);
}

test('each collection day is announced at six the evening before, also in summer time', async () => {
  await send([pickup('Paper', march(24)), pickup('Glass', march(24)), pickup('Refuse', march(30))]);
  expect(await remindersBy(march(23, '17:59'))).toEqual([]);
  expect(await remindersBy(march(23, '18:00'))).toEqual(['Glass, Paper']);
  expect(await remindersBy(march(29, '17:59'))).toEqual(['Glass, Paper']);
  expect(await remindersBy(march(29, '18:00'))).toEqual(['Glass, Paper', 'Refuse']);
});

test('a reminder follows each person’s kinds, preference and home', async () => {
  const names = ['Picky', 'Indifferent', 'Silent', 'Moved'];
  const people = await Promise.all(names.map((name) => village.resident(name)));
  const [picky, indifferent, silent, moved] = people;
  await chooseZone(picky, zone.zoneId, ['Glass']);
  await chooseZone(indifferent, zone.zoneId, ['Glass', 'Paper']);
  for (const person of [silent, moved]) await chooseZone(person, zone.zoneId);
  await notificationPrefs().doc(silent.id).set({ waste: false });
  await users().doc(moved.id).update({ homeMunicipalityId: village.matzendorf.id });

  await send([pickup('Paper', march(24)), pickup('Glass', march(24))]);
  const told = [];
  for (const person of [...people, clerk]) told.push(await remindersBy(march(23, '18:00'), person));
  expect(told).toEqual([['Paper'], [], [], [], []]);
});

test('importing again reminds nobody twice, nor of a date that has moved', async () => {
  await send([pickup('Paper', march(22))]);
  server.time += 1;
  await send([pickup('Paper', march(24))]);
  expect(await remindersBy(march(21, '18:00'))).toEqual([]);
  expect(await remindersBy(march(23, '18:00'))).toEqual(['Paper']);
  await send([pickup('Paper', march(24))]);
  expect(await remindersBy(march(23, '19:00'))).toEqual(['Paper']);
});

test('after an outage, a missed reminder is skipped and the next one comes', async () => {
  await send([pickup('Paper', march(22)), pickup('Glass', march(24))]);
  expect(await remindersBy(march(22, '08:00'))).toEqual([]);
  expect(await remindersBy(march(23, '18:00'))).toEqual(['Glass']);
});

test('a renamed zone goes on reminding, and a deleted one stops', async () => {
  await send([pickup('Paper', march(22)), pickup('Glass', march(24))]);
  await clerk.call(saveWasteZone, { ...zone, name: 'Centre' });
  expect(await remindersBy(march(21, '18:00'))).toEqual(['Paper']);
  await clerk.call(deleteWasteZone, zone);
  expect(await remindersBy(march(23, '18:00'))).toEqual(['Paper']);
});

test('a removed kind is not reminded of, and the others still are', async () => {
  await send([pickup('Paper', march(22)), pickup('Glass', march(24))]);
  await clerk.call(removeWasteKind, { ...zone, kind: 'Paper' });
  expect(await remindersBy(march(21, '18:00'))).toEqual([]);
  expect(await remindersBy(march(23, '18:00'))).toEqual(['Glass']);
});

test('next year’s file leaves this year’s dates, and a correction replaces them', async () => {
  await send([pickup('Paper', march(24))]);
  await send([pickup('Trees', Date.UTC(2038, 11, 28))]);
  expect(await send([pickup('Paper', march(25))], true)).toMatchObject({
    added: [{ title: 'Paper', startsAt: march(25, '00:00') }],
    cancelled: [{ title: 'Paper', startsAt: march(24, '00:00') }],
    unchangedCount: 1,
  });
  expect(await stored()).toMatchObject([{ day: march(24, '00:00') }, { kind: 'Trees' }]);
  await send([pickup('Paper', march(25))]);
  expect(await stored()).toMatchObject([{ day: march(25, '00:00') }, { kind: 'Trees' }]);
});

test('the subscription holds the chosen kinds as whole days', async () => {
  await send([pickup('Paper', march(24)), pickup('Glass', march(25))]);
  await chooseZone(anna, zone.zoneId, ['Glass']);
  const { url } = await anna.call(calendarLink, {});
  const { body } = await calendarFeed.answer(server.services, url);
  expect(readCalendar(body, { from: march(20), to: march(31) }).dates).toMatchObject([
    { title: 'Paper', allDay: true, startsAt: march(24, '00:00'), endsAt: march(25, '00:00') },
  ]);
});

test('only editors of a group that is official there manage a zone', async () => {
  const ics = calendarFile(pickup('Paper', march(24)));
  const refusals = (person, target) =>
    Promise.all(
      [
        person.call(saveWasteZone, { ...target, name: 'Mine' }),
        person.call(importWasteDays, { ...target, ics }),
        person.call(removeWasteKind, { ...target, kind: 'Paper' }),
        person.call(deleteWasteZone, target),
      ].map(refusalOf),
    );
  const forbidden = Array(4).fill('forbidden');

  await admit(clerk, zone.groupId, anna);
  expect(await refusals(anna, zone)).toEqual(forbidden);
  const { groupId } = await foundZone(anna, village.matzendorf.id);
  expect(await refusals(anna, { ...zone, groupId })).toEqual(forbidden);
  await setOfficial(zone.groupId, null);
  expect(await refusals(clerk, zone)).toEqual(forbidden);
});

test('a taken name, last year’s file and a calendar of other things are refused', async () => {
  const twin = { ...zone, zoneId: `${zone.zoneId}2`, name: 'Old town' };
  const meetings = Array.from({ length: 31 }, (_, index) => pickup(`Meeting ${index}`, march(24)));
  expect(await refusalOf(clerk.call(saveWasteZone, twin))).toBe('zoneNameTaken');
  expect(await refusalOf(send([pickup('Paper', Date.UTC(2036, 5))]))).toBe('calendarEmpty');
  expect(await refusalOf(send(meetings))).toBe('tooManyWasteKinds');
  expect(await stored()).toEqual([]);
});

test('of two zones that get one name at the same moment, one is refused', async () => {
  const twins = ['a', 'b'].map((end) => ({ ...zone, zoneId: zone.zoneId + end, name: 'Hill' }));
  const outcomes = await Promise.all(
    twins.map((twin) => refusalOf(clerk.call(saveWasteZone, twin))),
  );
  expect(outcomes.sort()).toEqual(['not refused', 'zoneNameTaken']);
});
