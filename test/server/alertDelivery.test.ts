import { DAY, HOUR, MINUTE } from '@/domain/durations';
import { isInForce } from '@/domain/news/alert';
import { lastOfEachKind } from '@/domain/notifications/reach';
import { notifications, posts } from '@/functions/src/core/collections';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { giveAllClear } from '@/functions/src/news/alerts';
import { registerPushToken } from '@/functions/src/notifications/pushTokens';
import { alertReach } from '@/functions/src/notifications/reach';
import { deletePost } from '@/functions/src/posts/deletePost';
import { admit, foundGroup } from '../support/groups';
import { dismiss, hide, moderatorOf, targetOf } from '../support/moderation';
import { duringOutage } from '../support/pushes';
import { whoMay } from '../support/rules';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, clerk, anna, council, post;

beforeEach(async () => {
  village = await server.foundVillage();
  [clerk, anna] = await Promise.all(['Sandra', 'Anna'].map((name) => village.resident(name)));
  council = await foundGroup(clerk, { kind: 'institution' });
  await setOfficial(council.id, village.balsthal.id);
  post = { title: 'Gas leak', authorGroupId: council.id };
});

async function alert(fields = { alert: { endsAt: server.time + DAY } }) {
  post = await publish(clerk, { ...post, ...fields });
}
const allClear = () => clerk.call(giveAllClear, { postId: post.id });
const reach = async () => lastOfEachKind(await read(alertReach().doc(post.id)));

async function pushesAfter(wait, person = anna) {
  await server.runJobs();
  server.time += wait;
  return server.pushesTo(person);
}

test('an alert is tried for as long as it is in force, urgently and under one id', async () => {
  const failed = await duringOutage(alert, 10 * HOUR);
  expect(await pushesAfter(5 * MINUTE)).toEqual(['Alert: Gas leak']);
  const { payload } = server.pushes.find(({ to }) => to === anna.id);
  expect(payload).toMatchObject({ urgent: true, expiresAt: post.alert.endsAt });
  expect(failed.filter(({ id }) => id === payload.id)).toHaveLength(11);
});

test.each([
  ['its all-clear', allClear, ['All clear: Gas leak']],
  ['a correction', () => alert({ title: 'Smoke' }), ['Alert updated: Smoke']],
  ['its end', () => (server.time += DAY), []],
  ['the loss of the seal', () => setOfficial(council.id, null, server.time), []],
])('an alert that has not gone out stays back after %s', async (_, change, expected) => {
  await duringOutage(alert);
  await change();
  expect(await pushesAfter(HOUR)).toEqual(expected);
});

test('an alert is unpinned when its group stops being official', async () => {
  await alert();
  const isPinned = async () => isInForce((await read(posts().doc(post.id))).alert, server.time);
  await setOfficial(council.id, village.balsthal.id, server.time);
  expect(await isPinned()).toBe(true);
  await setOfficial(council.id, null, server.time);
  expect(await isPinned()).toBe(false);
  expect(await refusalOf(allClear())).toBe('notOfficial');
});

test('a correction of a hidden alert goes out once that is restored', async () => {
  const moderator = await moderatorOf(village, 'Mona');
  await alert();
  await server.runJobs();
  await hide(moderator, targetOf('post', post));
  await alert({ alert: { endsAt: server.time + 2 * DAY } });
  expect(await server.pushesTo(anna)).toEqual(['Alert: Gas leak']);
  await dismiss(moderator, targetOf('post', post));
  expect(await server.pushesTo(anna)).toEqual(['Alert: Gas leak', 'Alert updated: Gas leak']);
});

test('its reach counts residents, and phones once the service has taken the push', async () => {
  for (const token of ['phone', 'tablet', 'lost']) {
    await anna.call(registerPushToken, { token, platform: 'ios' });
  }
  await duringOutage(alert);
  expect(await reach()).toMatchObject([{ kind: 'alertRaised', residents: 2, phones: 0 }]);

  server.services.push = { send: async (to) => ({ deadTokens: to === anna.id ? ['lost'] : [] }) };
  await pushesAfter(HOUR);
  await village.resident('Newcomer');
  await allClear();
  await server.runJobs();
  expect(await reach()).toMatchObject([
    { kind: 'alertRaised', residents: 2, phones: 2 },
    { kind: 'allClear', residents: 3, phones: 2 },
  ]);
});

test('only the group’s editors read its reach, nobody writes it, and it goes with the alert', async () => {
  const [editor, member] = [await village.resident('Edi'), await village.resident('Mia')];
  await admit(clerk, council.id, editor, 'editor');
  await admit(clerk, council.id, member);
  await alert();
  const [people, path] = [{ clerk, editor, member, anna }, `alertReach/${post.id}`];
  expect(await whoMay(people, (db) => db.doc(path).get())).toEqual(['clerk', 'editor']);
  expect(await whoMay(people, (db) => db.doc(path).update({ currentId: null }))).toEqual([]);

  await clerk.call(deletePost, { postId: post.id });
  await server.runJobs();
  expect(await read(alertReach().doc(post.id))).toBeUndefined();
});

test('its editors are reminded before it ends, and again only before its new end', async () => {
  const remindersAfter = async (wait, person = clerk) =>
    (await pushesAfter(wait, person)).filter((title) => title === 'Alert ends soon: Gas leak')
      .length;
  await alert();
  expect(await remindersAfter(17 * HOUR)).toBe(0);
  expect(await remindersAfter(HOUR)).toBe(1);
  expect(await remindersAfter(0, anna)).toBe(0);

  await alert({ alert: { endsAt: server.time + 10 * DAY } });
  expect(await remindersAfter(8 * DAY)).toBe(1);
  expect(await readAll(notifications.of(clerk.id).where('kind', '==', 'alertExpiring'))).toEqual(
    [],
  );
  expect(await remindersAfter(DAY)).toBe(2);

  await alert({ alert: { endsAt: server.time + 2 * DAY } });
  await allClear();
  expect(await remindersAfter(47 * HOUR)).toBe(2);
});
