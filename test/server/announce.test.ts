import { DAY, HOUR, MINUTE } from '@/domain/durations';
import {
  blocks,
  notificationPrefs,
  notifications,
  posts,
  threads,
  users,
} from '@/functions/src/core/collections';
import { STEP_SIZE } from '@/functions/src/core/paging';
import { transact } from '@/functions/src/core/transaction';
import { announce } from '@/functions/src/notifications/announce';
import { pushTokens, registerPushToken } from '@/functions/src/notifications/pushTokens';
import { read, readAll, server } from '../support/server';
import { publish } from '../support/village';

let village, anna, beat;

beforeEach(async () => {
  village = await server.foundVillage();
  anna = await village.resident('Anna');
  beat = await village.resident('Beat', village.matzendorf, { language: 'fr' });
});

const content = { kind: 'localPost', params: { municipality: 'Le Noirmont' } };
const IN_FRENCH = 'Nouveau au Noirmont';

function notifyRegion(changes = {}) {
  const notice = { ...content, category: 'events', detail: '', link: '/', postId: null };
  const to = { audiences: [`region:${village.regionId}`] };
  return transact(async (tx) => announce(tx, { ...notice, actorId: anna.id, ...changes }, to));
}

test('everyone but its cause hears of it once, in their language', async () => {
  await notifyRegion();
  await Promise.all([server.runJobs(), server.runJobs()]);
  expect(await server.pushesTo(beat)).toEqual([IN_FRENCH]);
  expect(await server.pushesTo(anna)).toEqual([]);
});

test('an audience of more than one step is reached whole', async () => {
  const template = await read(users().doc(beat.id));
  await transact(async (tx) => {
    for (let index = 0; index < STEP_SIZE; index += 1) {
      tx.set(users().doc(`copy${index}`), { ...template, id: `copy${index}` });
    }
  });
  await notifyRegion();
  await server.runJobs();
  expect(server.pushes).toHaveLength(STEP_SIZE + 1);
  expect(new Set(server.pushes.map(({ to }) => to)).size).toBe(STEP_SIZE + 1);
});

test.each([
  ['turned the category off', () => notificationPrefs().doc(beat.id).set({ events: false })],
  ['blocked its cause', () => blocks.of(beat.id).doc(anna.id).set({ id: anna.id })],
])('someone who has meanwhile %s is not told', async (_, change) => {
  await notifyRegion();
  await change();
  expect(await server.pushesTo(beat)).toEqual([]);
});

test('someone who may not read the post is not told', async () => {
  await notifyRegion({ postId: (await publish(anna, { visibility: 'municipality' })).id });
  expect(await server.pushesTo(beat)).toEqual([]);
});

test('new posts in the municipality reach only those who asked for them', async () => {
  const [keen, quiet] = [await village.resident('Kim'), await village.resident('Quirin')];
  await users().doc(keen.id).update({ wantsLocalPosts: true });
  await publish(anna);
  expect(await server.pushesTo(keen)).toEqual(['New in Balsthal']);
  expect(await server.pushesTo(quiet)).toEqual([]);
});

test('the list in the app works without a push service', async () => {
  server.services.push = undefined;
  await notifyRegion();
  await server.runJobs();
  expect(await readAll(notifications.of(beat.id))).toMatchObject([{ ...content, read: false }]);
});

test('a push that fails is tried again later', async () => {
  const working = server.services.push;
  server.services.push = { send: () => Promise.reject(new Error('down')) };
  await notifyRegion();
  expect(await server.pushesTo(beat)).toEqual([]);
  server.services.push = working;
  for (const wait of [MINUTE, HOUR]) {
    server.time += wait;
    expect(await server.pushesTo(beat)).toEqual([IN_FRENCH]);
  }
});

test('a token belongs to the last account on that phone, and a dead one is dropped', async () => {
  await beat.call(registerPushToken, { token: 'handed-on', platform: 'ios' });
  await anna.call(registerPushToken, { token: 'handed-on', platform: 'ios' });
  await beat.call(registerPushToken, { token: 'lost', platform: 'android' });
  const send = jest.fn(async () => ({ deadTokens: ['lost'] }));
  server.services.push = { send };
  await notifyRegion();
  await server.runJobs();
  expect(send.mock.calls.map((call) => call[2])).toEqual([
    [{ token: 'lost', platform: 'android' }],
  ]);
  expect(await readAll(pushTokens().where('userId', '==', beat.id))).toEqual([]);
});

test.each([
  ['post', 'postId', posts],
  ['chat', 'threadId', threads],
])('a failed push is not tried again for someone who has lost the %s', async (_, field, all) => {
  const subject = await all().add({ audiences: [`user:${beat.id}`] });
  const working = server.services.push;
  const send = jest.fn().mockRejectedValue(new Error('down'));
  server.services.push = { send };
  await notifyRegion({ [field]: subject.id });
  await server.runJobs();
  expect(send).toHaveBeenCalledWith(beat.id, expect.anything(), []);

  await subject.update({ audiences: [] });
  server.services.push = working;
  server.time += HOUR;
  expect(await server.pushesTo(beat)).toEqual([]);
});

test('a notification is set to expire after 90 days', async () => {
  await notifyRegion();
  await server.runJobs();
  const [{ expiresAt }] = await readAll(notifications.of(beat.id));
  expect(expiresAt.toMillis()).toBe(server.time + 90 * DAY);
});
