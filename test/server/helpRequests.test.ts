import { DAY, HOUR } from '@/domain/durations';
import { ANNOUNCED_REQUESTS_A_DAY } from '@/domain/help/definition';
import { dayOf } from '@/domain/time/days';
import { notificationPrefs, notifications, regions } from '@/functions/src/core/collections';
import { deletePost } from '@/functions/src/posts/deletePost';
import { markPost } from '@/functions/src/posts/markPost';
import { foundGroup } from '../support/groups';
import { hide, moderatorOf, targetOf } from '../support/moderation';
import { read, readAll, server } from '../support/server';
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

describe('the region’s time for the dot', () => {
  async function newestHelp() {
    await server.runJobs();
    return (await read(regions().doc(village.regionId))).newestHelp;
  }

  test('is that of the newest request or offer, for its public readers only', async () => {
    const askedAt = server.time;
    await publish(heidi, { type: 'helpSeek', visibility: 'municipality' });
    server.time += HOUR;
    await publish(beat, { type: 'helpOffer', visibility: 'region' });
    server.time += HOUR;
    const { id } = await foundGroup(beat);
    await publish(beat, { type: 'helpOffer', visibility: 'groups', groupIds: [id] });
    expect(await newestHelp()).toEqual({
      [`home:${village.balsthal.id}`]: askedAt,
      [`from:${village.balsthal.id}`]: askedAt + HOUR,
      [`region:${village.regionId}`]: askedAt + HOUR,
    });
  });

  test.each([
    ['settled', ({ id }) => beat.call(markPost, { postId: id, mark: 'settled' })],
    ['deleted', ({ id }) => beat.call(deletePost, { postId: id })],
    ['hidden', async (post) => hide(await moderatorOf(village, 'Marco'), targetOf('post', post))],
    ['for members only', (post) => publish(beat, { ...post, visibility: 'groups' })],
    ['ended', () => (server.time += DAY)],
  ])('goes back once a post is %s', async (_, withdraw) => {
    const askedAt = server.time;
    await ask();
    server.time += HOUR;
    const offer = await publish(beat, {
      type: 'helpOffer',
      authorGroupId: (await foundGroup(beat)).id,
      schedule: { publishAt: null, showUntil: server.time + DAY },
    });
    expect(Object.values(await newestHelp())).toEqual([askedAt + HOUR, askedAt + HOUR]);
    await withdraw(offer);
    expect(Object.values(await newestHelp())).toEqual([askedAt, askedAt]);
  });
});
