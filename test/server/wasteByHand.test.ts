import { wasteZones } from '@/functions/src/core/collections';
import { importWasteDays } from '@/functions/src/waste/importWasteDays';
import { saveWasteZone } from '@/functions/src/waste/manageZones';
import { saveWasteKind } from '@/functions/src/waste/saveWasteKind';
import { newPushesTo } from '../support/pushes';
import { read, refusalOf, server } from '../support/server';
import { chooseZone, foundZone } from '../support/waste';

const march = (day, time = '00:00') => Date.parse(`2037-03-${day}T${time}+01:00`);

let village, clerk, anna, zone;

beforeEach(async () => {
  server.time = march(10, '12:00');
  village = await server.foundVillage();
  [clerk, anna] = [await village.resident('Sandra'), await village.resident('Anna')];
  zone = await foundZone(clerk, village.balsthal.id);
});

const save = (change, person = clerk) =>
  person.call(saveWasteKind, { ...zone, kind: 'Paper', ...change });
const pickups = async () => (await read(wasteZones().doc(zone.zoneId))).pickups;

function remindersOn(day) {
  server.time = march(day, '18:00');
  return newPushesTo(anna);
}

test('a moved date is announced on its new eve, with the note', async () => {
  await chooseZone(anna, zone.zoneId);
  await save({ add: [{ day: march(17, '09:30') }, { day: march(24) }], note: 'Out by 7:00' });
  const move = { kind: 'paper', remove: [march(17)], add: [{ day: march(16) }] };
  await Promise.all([save(move), save(move)]);
  expect(await pickups()).toEqual([16, 24].map((day) => ({ kind: 'Paper', day: march(day) })));
  expect(await remindersOn(15)).toEqual([expect.stringMatching(/\nPaper\s·\sOut by 7:00$/)]);
  expect(await remindersOn(16)).toEqual([]);
});

test('a copy of a zone has its dates and notes, and reminds by itself', async () => {
  await save({ add: [{ day: march(17) }], note: 'Bundled' });
  const zoneId = `copy-${zone.zoneId}`;
  await clerk.call(saveWasteZone, { ...zone, zoneId, name: 'Hill', copyOf: zone.zoneId });
  await save({ remove: [march(17)] });
  await chooseZone(anna, zoneId);
  expect(await remindersOn(16)).toEqual([expect.stringContaining('Bundled')]);
});

test("a day out of reach, a resident and another municipality's zone are refused", async () => {
  const { zoneId: copyOf } = await foundZone(
    await village.resident('Max', village.matzendorf),
    village.matzendorf.id,
  );
  const refusals = [
    save({ add: [{ day: march('09') }] }),
    save({ add: [{ day: Date.parse('2040-01-01') }] }),
    save({ add: [{ day: march(17) }] }, anna),
    clerk.call(saveWasteZone, { ...zone, zoneId: 'new', name: 'Hill', copyOf }),
  ].map(refusalOf);
  expect(await Promise.all(refusals)).toEqual([
    'dayOutOfRange',
    'dayOutOfRange',
    'forbidden',
    'notFound',
  ]);
});

test('a table is previewed, then imported, and leaves other kinds alone', async () => {
  await save({ add: [{ day: march(17) }] });
  const input = { ...zone, tables: ['Datum\tArt\n2.3.37\tGlass\n18.3.37\tGlass'] };
  const preview = await clerk.call(importWasteDays, { ...input, dryRun: true });
  expect(preview).toMatchObject({
    added: [{ title: 'Glass', startsAt: march(18) }],
    cancelled: [],
  });
  expect(await pickups()).toHaveLength(1);
  await clerk.call(importWasteDays, input);
  expect((await pickups()).map(({ kind }) => kind)).toEqual(['Paper', 'Glass']);
});
