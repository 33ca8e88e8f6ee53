import { calendarFile } from '@/dev/demo/calendarFiles';
import { createFunctions } from '@/functions/src/createFunctions';
import { markCurrentIfEmpty } from '@/functions/src/migrations/migrate';
import { registerPushToken } from '@/functions/src/notifications/pushTokens';
import { importWasteDays } from '@/functions/src/waste/importWasteDays';
import { server } from '../support/server';
import { chooseZone, foundZone } from '../support/waste';

const march = (day, time) => Date.parse(`2037-03-${day}T${time}+01:00`);

test('the deployed schedule hands a waste reminder to the push service, for a registered phone', async () => {
  await markCurrentIfEmpty();
  server.time = march(20, '12:00');
  const village = await server.foundVillage();
  const clerk = await village.resident('Sandra');
  const anna = await village.resident('Anna', village.balsthal, { language: 'de' });
  const zone = await foundZone(clerk, village.balsthal.id);
  const ics = calendarFile({ uid: 'paper', title: 'Altpapier', day: march(24, '12:00') });
  await clerk.call(importWasteDays, { ...zone, ics, dryRun: false });
  await chooseZone(anna, zone.zoneId);
  const phone = { token: 'annas-phone', platform: 'android' };
  await anna.call(registerPushToken, phone);

  const { runDueJobs } = createFunctions(server.services);
  async function pushesAt(time) {
    server.time = march(23, time);
    await runDueJobs.run({ scheduleTime: new Date(server.time).toISOString() });
    return server.pushes.splice(0);
  }

  expect(await pushesAt('17:59')).toEqual([]);
  const payload = {
    id: expect.any(String),
    title: 'Morgen ist Abfuhr',
    body: 'Altpapier',
    link: '/waste',
    expiresAt: march(24, '00:00'),
  };
  expect(await pushesAt('18:00')).toEqual([{ to: anna.id, payload, devices: [phone] }]);
  expect(await pushesAt('18:01')).toEqual([]);
});
