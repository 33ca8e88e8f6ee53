import { DAY, HOUR } from '@/domain/durations';
import { ANNOUNCED_REQUESTS_A_DAY } from '@/domain/help/definition';
import { dayOf } from '@/domain/time/days';
import { notificationPrefs, notifications } from '@/functions/src/core/collections';
import { markPost } from '@/functions/src/posts/markPost';
import { readAll, server } from '../support/server';
import { publish } from '../support/village';

const ASKED = 'Heidi Muster is asking for help';
let village, heidi, beat;

beforeEach(async () => {
  server.time = dayOf(server.time, 1) + 12 * HOUR;
  village = await server.foundVillage();
  [heidi, beat] = [await village.resident('Heidi'), await village.resident('Beat')];
});

const ask = () => publish(heidi, { type: 'helpSeek', title: 'Who can lend me a ladder today?' });

test('a request tells its municipality, but for those who turned that off', async () => {
  const [max, quiet] = [
    await village.resident('Max', village.matzendorf),
    await village.resident('Quirin'),
  ];
  await notificationPrefs().doc(quiet.id).set({ help: false });
  await publish(heidi, { ...(await ask()), body: 'Edited' });
  await publish(heidi, { type: 'helpOffer' });
  expect(await server.pushesTo(beat)).toEqual([ASKED]);
  for (const person of [heidi, max, quiet]) expect(await server.pushesTo(person)).toEqual([]);
});

test('only a few requests a day from one person are announced', async () => {
  for (let count = 0; count <= ANNOUNCED_REQUESTS_A_DAY; count += 1) await ask();
  expect(await server.pushesTo(beat)).toHaveLength(ANNOUNCED_REQUESTS_A_DAY);
  server.time += DAY;
  await ask();
  expect(await server.pushesTo(beat)).toHaveLength(ANNOUNCED_REQUESTS_A_DAY + 1);
});

test('at night a request waits for the morning, and is dropped if it is settled by then', async () => {
  server.time += 11 * HOUR;
  const [settled] = [await ask(), await ask()];
  expect(await server.pushesTo(beat)).toEqual([]);
  await heidi.call(markPost, { postId: settled.id, mark: 'settled' });
  server.time += 9 * HOUR;
  expect(await server.pushesTo(beat)).toEqual([ASKED]);
  expect(await readAll(notifications.of(beat.id))).toHaveLength(1);
});
