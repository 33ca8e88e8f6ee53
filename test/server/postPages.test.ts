import { serverCost } from '@/bench/support/serverCost';
import { DAY, HOUR } from '@/domain/durations';
import { POST_LIMITS } from '@/domain/postBase/input';
import { saveComment } from '@/functions/src/comments/saveComment';
import { posts } from '@/functions/src/core/collections';
import { createFunctions } from '@/functions/src/createFunctions';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import { deletePost } from '@/functions/src/posts/deletePost';
import { markPost } from '@/functions/src/posts/markPost';
import { prolongSeries } from '@/functions/src/series/prolongSeries';
import { websiteFeed, websiteLinks } from '@/functions/src/website/websiteFeed';
import { answer, entriesIn } from '../support/events';
import { foundGroup } from '../support/groups';
import { serveFunctions } from '../support/http';
import { hide, moderatorOf, targetOf } from '../support/moderation';
import { fetchPage, linkTo, textAt } from '../support/pages';
import { datesOf, evening, publishSeries } from '../support/series';
import { refusalOf, server } from '../support/server';
import { publish } from '../support/village';

const NOON = Date.UTC(2037, 2, 10, 11);
const CONCERT = {
  type: 'event',
  title: 'Concert',
  event: { startsAt: NOON + DAY, endsAt: NOON + DAY + HOUR, place: 'Hall' },
};

let village, ruedi, anna, groupId;

beforeEach(async () => {
  server.time = NOON;
  village = await server.foundVillage();
  [ruedi, anna] = await Promise.all([village.resident('Ruedi Fluri'), village.resident('Anna')]);
  groupId = (await foundGroup(ruedi, { name: 'Choir' })).id;
});

const announce = (fields = {}) =>
  publish(ruedi, { authorGroupId: groupId, onWebsite: true, ...fields });

test('an event’s page has its times, a preview and a calendar file, and no resident', async () => {
  const imageUrls = [server.uploadPicture(ruedi)];
  const post = await announce({ ...CONCERT, body: 'Entry is **free**.', imageUrls });
  await anna.call(saveComment, { id: `c${post.id}`, postId: post.id, body: 'Splendid' });
  await answer(anna, post);
  const url = await linkTo(anna, post);

  const { body, headers } = await fetchPage(url);
  expect(await textAt(url)).toContain(
    'Choir Balsthal Concert Wednesday 11 March, 12:00–13:00 Hall',
  );
  expect(body).toContain('Entry is <b>free</b>.');
  expect(body).toContain(
    '"og:description" content="Choir · Wednesday 11 March, 12:00–13:00 · Hall · Entry is free."',
  );
  expect(body).toContain(`"og:image" content="https://functions.test/pages/post/${post.id}/`);
  expect(body).not.toMatch(new RegExp(`Ruedi|Fluri|Anna|Splendid|${ruedi.id}|${anna.id}|<script`));
  expect(headers['Content-Security-Policy']).toContain("default-src 'none'");

  await ruedi.call(cancelEvent, { postId: post.id });
  expect((await fetchPage(url)).body).toContain('"og:title" content="Cancelled · Concert"');
  const calendar = await fetchPage(new URL('event.ics', url).href);
  expect(entriesIn(calendar.body)).toHaveLength(1);
  expect(calendar.body).toMatch(/DTSTART:20370311T110000Z.*STATUS:CANCELLED/s);
});

test.each([
  [
    'a reserved item',
    { type: 'marketOffer', market: { priceRappen: 1250, isFree: false, category: 'food' } },
    ['Reserved', 'CHF\\s12.50'],
    'reserved',
  ],
  [
    'a wanted item',
    { type: 'marketSeek', market: { isFree: false, category: 'food' } },
    ['Wanted', 'By agreement'],
    null,
  ],
  [
    'a poll',
    { type: 'poll', poll: { options: ['Ticino', 'Alsace'], closesAt: NOON + DAY } },
    ['Ticino', 'Alsace', 'Open until Wed 11 Mar, 12:00'],
    null,
  ],
  [
    'a date poll',
    { type: 'datePoll', datePoll: { dates: [NOON + DAY, NOON + 2 * DAY], place: 'Inn' } },
    ['Wednesday 11 March, 12:00', 'Thursday 12 March, 12:00', 'Inn'],
    null,
  ],
  ['a request for help', { type: 'helpSeek' }, ['Seeking help'], null],
])('%s says the same on its page, the embedded page and in RSS', async (_, fields, words, mark) => {
  const post = await announce(fields);
  if (mark) await ruedi.call(markPost, { postId: post.id, mark });
  const url = await linkTo(ruedi, post);
  const { pageUrl, rssUrl } = await ruedi.call(websiteLinks, { groupId });
  const feeds = [pageUrl, rssUrl].map((feed) => websiteFeed.answer(server.services, feed));
  for (const { body } of await Promise.all([fetchPage(url), ...feeds])) {
    for (const word of [...words, url]) expect(body).toMatch(new RegExp(word));
  }
});

test('users’ text stays text', async () => {
  const markup = '"><script>x</script>{{url}}';
  const poll = { options: [markup, 'No'], closesAt: NOON + DAY };
  const text = `**${markup}**\n- ${markup}\n\nhttps://example.org/?a="onclick="x javascript:x`;
  const post = await announce({ type: 'poll', title: markup, body: text, poll });
  const { body } = await fetchPage(await linkTo(ruedi, post));
  expect(body).toContain('<li>&quot;&gt;&lt;script&gt;x&lt;/script&gt;{{url}}</li>');
  expect(body).not.toMatch(/<script|"onclick|href="javascript/);
});

test('only a marked post has a link, and any other looks like one that never was', async () => {
  const schedule = { publishAt: NOON + DAY, showUntil: null };
  const { body: missing } = await fetchPage('/post/missing/en');
  for (const [fields, refusal] of [
    [{ onWebsite: false }, 'forbidden'],
    [{ authorGroupId: null }, 'forbidden'],
    [{ visibility: 'groupInternal' }, 'notFound'],
    [{ schedule }, 'notFound'],
  ]) {
    const post = await announce({ ...CONCERT, ...fields });
    expect(await refusalOf(linkTo(anna, post))).toBe(refusal);
    const { status, body } = await fetchPage(`/post/${post.id}/en`);
    expect([status, body.replaceAll(post.id, 'missing')]).toEqual([404, missing]);
    expect(await fetchPage(`/post/${post.id}/event.ics`)).toMatchObject({ status: 404, body: '' });
  }
});

test.each([
  ['unmarked', (post) => publish(ruedi, { ...post, onWebsite: false })],
  ['made internal', (post) => publish(ruedi, { ...post, visibility: 'groups' })],
  ['deleted', ({ id }) => ruedi.call(deletePost, { postId: id })],
  ['hidden', async (post) => hide(await moderatorOf(village, 'Mona'), targetOf('post', post))],
  ['ended', () => (server.time += HOUR)],
  ['of a closed group', () => ruedi.call(closeGroup, { groupId })],
])('the page and picture of a post that is %s are gone at once', async (_, change) => {
  const schedule = { publishAt: null, showUntil: NOON + HOUR };
  const post = await announce({ schedule, imageUrls: [server.uploadPicture(ruedi)] });
  const url = await linkTo(ruedi, post);
  const [, picture] = (await fetchPage(url)).body.match(/"og:image" content="(.*?)"/);
  const statuses = () =>
    Promise.all([url, picture].map(async (at) => (await fetchPage(at)).status));
  expect(await statuses()).toEqual([200, 200]);
  await change(post);
  expect(await statuses()).toEqual([404, 404]);
});

test('further dates keep pictures private if the last one did, whichever date they are added from', async () => {
  server.time = Date.now();
  const series = await publishSeries(ruedi, {}, { authorGroupId: groupId, onWebsite: true });
  await posts()
    .doc((await datesOf(series)).at(-1).id)
    .update({ hasPrivatePictures: true });
  await ruedi.call(prolongSeries, { postId: series.id, until: evening(35).startsAt });
  expect((await datesOf(series))[4].hasPrivatePictures).toBe(true);
});

test('private pictures stay off the page through an edit, until the post is marked anew', async () => {
  const { id, imageUrls } = await announce({ imageUrls: [server.uploadPicture(ruedi)] });
  const url = await linkTo(ruedi, { id });
  const [, picture] = (await fetchPage(url)).body.match(/"og:image" content="(.*?)"/);
  await posts().doc(id).update({ hasPrivatePictures: true });

  await announce({ id, imageUrls, title: 'Corrected' });
  expect((await fetchPage(url)).body).not.toContain('.jpg');
  expect((await fetchPage(picture)).status).toBe(404);

  await announce({ id, imageUrls, onWebsite: false });
  await announce({ id, imageUrls });
  expect((await fetchPage(picture)).status).toBe(200);
});

test('a picture is passed on as a picture, whatever the store calls it', async () => {
  const store = await serveFunctions({
    found: (_, response) => response.type('html').send('bytes'),
    lost: (_, response) => response.status(500).send(ruedi.id),
  });
  server.services.media = { ownerOf: (url) => (url.startsWith(store) ? ruedi.id : null) };
  const post = await announce({ imageUrls: [`${store}/found`, `${store}/lost`] });
  const url = `${await serveFunctions(createFunctions(server.services))}/pages/post/${post.id}/en`;
  const page = await fetch(url);
  expect(page.headers.get('Content-Encoding')).toBe('gzip');
  const sources = [...(await page.text()).matchAll(/<img src="(.*?)"/g)];
  const [found, lost] = await Promise.all(sources.map(([, src]) => fetch(new URL(src, url))));
  expect([found.headers.get('Content-Type'), await found.text()]).toEqual(['image/jpeg', 'bytes']);
  expect([lost.status, await lost.text()]).toEqual([502, '']);
});

test.each(['post', 'group'])('a shared link to a %s reads nothing, and leads in', async (kind) => {
  server.services.webUrl = () => 'https://tilia.example/';
  const { reads } = await serverCost(async () => {
    const { body } = await fetchPage(`/open/${kind}/abc/en`);
    expect(body).toContain(`href="tilia://${kind}/abc"`);
    expect(body).toContain(`href="https://tilia.example/${kind}/abc"`);
  });
  expect(reads).toBe(0);
});

test('an address that names nothing is not found', async () => {
  const paths = ['/post/__a__/en', '/post//en', '/open/user/a/en', '/week/0/en', '/week/a/xx', '/'];
  for (const path of paths) expect([path, (await fetchPage(path)).status]).toEqual([path, 404]);
});

test('the longest post takes two reads and at most 20 kB', async () => {
  const body = 'Grüezi mitenand! '.repeat(300).slice(0, POST_LIMITS.body);
  const imageUrls = Array.from({ length: POST_LIMITS.images }, () => server.uploadPicture(ruedi));
  const url = await linkTo(ruedi, await announce({ ...CONCERT, body, imageUrls }));
  expect(await serverCost(() => fetchPage(url))).toMatchObject({ reads: 2, writes: 0 });
  expect(Buffer.byteLength((await fetchPage(url)).body)).toBeLessThanOrEqual(20_000);
});
