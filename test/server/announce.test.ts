import { MAX_SESSIONS } from '@/domain/accounts/sessions';
import { DAY, HOUR, MINUTE } from '@/domain/durations';
import { endSession } from '@/functions/src/accounts/sessions';
import {
  blocks,
  notificationPrefs,
  notifications,
  posts,
  threads,
  users,
} from '@/functions/src/core/collections';
import { jobs, LEASE } from '@/functions/src/core/jobs';
import { STEP_SIZE } from '@/functions/src/core/paging';
import { transact } from '@/functions/src/core/transaction';
import { announce, fanOut } from '@/functions/src/notifications/announce';
import {
  PUSH_TOKEN_LIFETIME,
  pushTokens,
  registerPushToken,
  removePushToken,
} from '@/functions/src/notifications/pushTokens';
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
  const send = vi.fn(async () => ({ deadTokens: ['lost'] }));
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
  const send = vi.fn().mockRejectedValue(new Error('down'));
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

test('among many, each person’s own preference and block count', async () => {
  const template = await read(users().doc(beat.id));
  const ids = Array.from({ length: 70 }, (_, index) => `${beat.id}-${index}`);
  await transact(async (tx) => {
    ids.forEach((id) => tx.set(users().doc(id), { ...template, id }));
    tx.set(notificationPrefs().doc(ids[1]), { events: true, chat: false });
    tx.set(blocks.of(ids[2]).doc(beat.id), { id: beat.id });
    tx.set(notificationPrefs().doc(ids[40]), { events: false });
    tx.set(blocks.of(ids[69]).doc(anna.id), { id: anna.id });
  });
  await notifyRegion();
  await server.runJobs();
  const pushed = server.pushes.map(({ to }) => to);
  expect(ids.filter((id) => !pushed.includes(id))).toEqual([ids[40], ids[69]]);
});

test('of two notices that stand for the same and go out at once, one arrives', async () => {
  await Promise.all([notifyRegion({ onceAs: 'same' }), notifyRegion({ onceAs: 'same' })]);
  expect(await server.pushesTo(beat)).toEqual([IN_FRENCH]);
});

test('a push is made up for if the server dies while sending it', async () => {
  await notifyRegion();
  const [job] = (await jobs().where('dueAt', '==', 0).get()).docs;
  await transact(async (tx) => {
    const context = { tx, jobId: job.id, now: server.time, services: server.services };
    await fanOut.step(job.data().state, { ...context, afterCommit() {} });
    tx.delete(job.ref);
  });
  expect(await server.pushesTo(beat)).toEqual([]);
  server.time += LEASE;
  expect(await server.pushesTo(beat)).toEqual([IN_FRENCH]);
});

async function tokensPushedTo({ id }) {
  await notifyRegion();
  await server.runJobs();
  return server.pushes.findLast(({ to }) => to === id).devices.map(({ token }) => token);
}

test.each([
  ['is removed', () => beat.call(removePushToken, { token: beat.id })],
  ['loses its session', () => beat.call(endSession, {})],
  ['has expired', () => (server.time += PUSH_TOKEN_LIFETIME)],
])('no push goes to a token that %s', async (_, end) => {
  await beat.call(registerPushToken, { token: beat.id, platform: 'ios' });
  expect(await tokensPushedTo(beat)).toEqual([beat.id]);
  await end();
  expect(await tokensPushedTo(beat)).toEqual([]);
});

test('one token too many replaces the oldest', async () => {
  const tokens = Array.from({ length: MAX_SESSIONS + 1 }, (_, index) => `phone-${index}`);
  for (const token of tokens) await beat.call(registerPushToken, { token, platform: 'ios' });
  expect(await tokensPushedTo(beat)).toEqual(tokens.slice(1));
  expect(await readAll(pushTokens().where('userId', '==', beat.id))).toHaveLength(MAX_SESSIONS);
});
