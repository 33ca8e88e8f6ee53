import { randomBytes } from 'node:crypto';
import { serverCost } from '@/bench/support/serverCost';
import { MINUTE } from '@/domain/durations';
import { saveComment } from '@/functions/src/comments/saveComment';
import { groups, posts } from '@/functions/src/core/collections';
import { FETCHES_A_MINUTE } from '@/functions/src/core/fileEndpoint';
import { groupScope } from '@/functions/src/core/pageCache';
import { transact } from '@/functions/src/core/transaction';
import { createFunctions } from '@/functions/src/createFunctions';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import { sendReport } from '@/functions/src/moderation/sendReport';
import { deletePost } from '@/functions/src/posts/deletePost';
import { cachedPage } from '@/functions/src/core/cachedPage';
import { websiteFeed, websiteLinks } from '@/functions/src/website/websiteFeed';
import { admit, foundGroup } from '../support/groups';
import { serveFunctions } from '../support/http';
import { server } from '../support/server';
import { publish } from '../support/village';

let village, ruedi, groupId, urls, concert;

beforeEach(async () => {
  server.time = Date.UTC(2037, 2, 10, 12);
  village = await server.foundVillage();
  ruedi = await village.resident('Ruedi');
  groupId = (await foundGroup(ruedi, { name: 'Choir' })).id;
  const { pageUrl, rssUrl, calendarUrl } = await ruedi.call(websiteLinks, { groupId });
  urls = [pageUrl, rssUrl, calendarUrl];
  const event = { startsAt: server.time + MINUTE, endsAt: server.time + 2 * MINUTE, place: 'Hall' };
  concert = await publish(ruedi, {
    type: 'event',
    title: 'Concert',
    event,
    authorGroupId: groupId,
    onWebsite: true,
  });
  expect(await showing('Concert')).toEqual([true, true, true]);
});

/** For the page, the RSS feed and the calendar. */
const showing = (text) =>
  Promise.all(
    urls.map(async (url) =>
      new RegExp(text, 'i').test((await websiteFeed.answer(server.services, url)).body),
    ),
  );

async function hideByReports() {
  for (const name of ['Anna', 'Beat', 'Cora']) {
    const person = await village.resident(name);
    await person.call(sendReport, { targetType: 'post', targetId: concert.id, reason: 'Spam' });
  }
}

test('a repeated fetch takes two reads, also after a comment and a new member', async () => {
  await ruedi.call(saveComment, { id: `c${concert.id}`, postId: concert.id, body: 'Come!' });
  await admit(ruedi, groupId, await village.resident('Max'));
  expect(await serverCost(() => showing('Concert'))).toMatchObject({
    reads: 2 * urls.length,
    writes: 0,
  });
});

test.each([
  ['edited', () => publish(ruedi, { ...concert, title: 'Gala' })],
  ['unmarked', () => publish(ruedi, { ...concert, onWebsite: false })],
  ['deleted', () => ruedi.call(deletePost, { postId: concert.id })],
  ['hidden', hideByReports],
  ['of a closed group', () => ruedi.call(closeGroup, { groupId })],
  [
    'changed by a writer that never read it',
    () => transact(async (tx) => tx.update(posts().doc(concert.id), { audiences: [] })),
  ],
])('a post that is %s is gone at once', async (_, change) => {
  await change();
  expect(await showing('Concert')).toEqual([false, false, false]);
});

test('a cancellation and the group’s new name show at once', async () => {
  await ruedi.call(cancelEvent, { postId: concert.id });
  expect(await showing('Cancelled')).toEqual([true, true, true]);
  await transact(async (tx) => tx.update(groups().doc(groupId), { name: 'Singers' }));
  expect(await showing('Singers')).toEqual([true, true, true]);
});

test('an event leaves the page when it ends', async () => {
  server.time += 2 * MINUTE;
  expect(await showing('Concert')).toEqual([false, true, true]);
});

test.each([
  [
    'during which a post was deleted',
    () => ruedi.call(deletePost, { postId: concert.id }).then(() => 'old'),
  ],
  ['that is too large to keep', async () => randomBytes(1_100_000).toString('base64')],
])('a rendering %s is not served again', async (_, renderFirst) => {
  const page = { scope: groupScope(groupId), name: 'other.html', now: server.time };
  await cachedPage(page, async () => ({ body: await renderFirst() }));
  expect(await cachedPage(page, async () => ({ body: 'new' }))).toBe('new');
});

test('a network that fetches too often waits a minute, at no cost and alone', async () => {
  const origin = await serveFunctions(createFunctions(server.services));
  const statusFor = async (address, path = new URL(urls[0]).pathname) =>
    (await fetch(origin + path, { headers: { 'X-Forwarded-For': address } })).status;
  for (let count = 0; count < FETCHES_A_MINUTE; count += 1) {
    expect(await statusFor(`2001:db8::${count}`, '/websiteFeed/none')).toBe(404);
  }
  const { reads } = await serverCost(async () => expect(await statusFor('2001:db8::a')).toBe(429));
  expect(reads).toBe(0);
  expect(await statusFor('192.0.2.1')).toBe(200);
  server.time += MINUTE;
  expect(await statusFor('2001:db8::a')).toBe(200);
});
