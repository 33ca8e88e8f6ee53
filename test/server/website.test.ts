import ICAL from 'ical.js';
import { DAY } from '@/domain/durations';
import { WEBSITE_LIMITS } from '@/domain/website/calls';
import { posts } from '@/functions/src/core/collections';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { giveAllClear } from '@/functions/src/news/alerts';
import { markPost } from '@/functions/src/posts/markPost';
import { websiteFeed, websiteLinks } from '@/functions/src/website/websiteFeed';
import { admit, foundGroup } from '../support/groups';
import { read, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, ruedi, group, links;

beforeEach(async () => {
  village = await server.foundVillage();
  ruedi = await village.resident('Ruedi Fluri');
  group = await foundGroup(ruedi);
  links = await ruedi.call(websiteLinks, { groupId: group.id });
});

const fetchAll = ({ iframe, rssUrl, calendarUrl }) =>
  Promise.all(
    [iframe.match(/src="(.*?)"/)[1], rssUrl, calendarUrl].map((url) =>
      websiteFeed.answer(server.services, url),
    ),
  );

function announce(title, fields) {
  const event = { startsAt: server.time + DAY, endsAt: server.time + 2 * DAY, place: 'Hall' };
  return publish(ruedi, {
    type: 'event',
    event,
    title,
    authorGroupId: group.id,
    onWebsite: true,
    ...fields,
  });
}

test('all three hold only the group’s marked public posts, and no name', async () => {
  await announce('Concert');
  await announce('Secret: unmarked', { onWebsite: false });
  await announce('Secret: internal', { visibility: 'groupInternal' });
  await announce('Secret: personal', { authorGroupId: null });
  const withdrawn = await announce('Secret: withdrawn');
  await publish(ruedi, { ...withdrawn, visibility: 'groups' });
  await posts()
    .doc((await announce('Secret: hidden')).id)
    .update({ status: 'hidden', audiences: [] });

  for (const { body } of await fetchAll(links)) {
    expect(body).toContain('Concert');
    expect(body).not.toMatch(/Secret|Fluri/);
  }
});

test('a title stays text', async () => {
  const title = '<script>alert(1)</script> ]]> & "more"';
  await announce(title, { body: '<img src=x>' });
  const [page, rss, calendar] = await fetchAll(links);
  for (const { body } of [page, rss]) {
    expect(body).toContain('&lt;script&gt;');
    expect(body).not.toMatch(/<script|<img|]]>/);
  }
  expect(rss.body).toContain('&amp;lt;img');
  const entry = ICAL.Component.fromString(calendar.body).getFirstSubcomponent('vevent');
  expect(entry.getFirstPropertyValue('summary')).toBe(title);
});

test('a rotated key stops working at once', async () => {
  const rotated = await ruedi.call(websiteLinks, { groupId: group.id, rotate: true });
  expect((await fetchAll(links)).map(({ status }) => status)).toEqual([404, 404, 404]);
  expect((await fetchAll(rotated)).map(({ status }) => status)).toEqual([200, 200, 200]);
});

test.each([
  ['admin', 'not refused'],
  ['editor', 'forbidden'],
  ['member', 'forbidden'],
])('for the role %s, the key is %s', async (role, answer) => {
  const person = await village.resident('Eva');
  await admit(ruedi, group.id, person, role);
  expect(await refusalOf(person.call(websiteLinks, { groupId: group.id }))).toBe(answer);
});

test('hidden events leave their places on the page to those that follow', async () => {
  const later = { startsAt: server.time + 3 * DAY, endsAt: server.time + 4 * DAY, place: 'Hall' };
  await announce('Concert', { event: later });
  const template = await read(posts().doc((await announce('Rehearsal')).id));
  const hidden = { ...template, status: 'hidden', audiences: [] };
  await Promise.all(Array.from({ length: WEBSITE_LIMITS.events }, () => posts().add(hidden)));
  const [page] = await fetchAll(links);
  expect(page.body).toContain('Concert');
});

test('news shows an all-clear, and drops what is sold or settled', async () => {
  await setOfficial(group.id, village.balsthal.id);
  const alert = await announce('No water', { type: 'news', alert: { endsAt: server.time + DAY } });
  const market = { isFree: true, category: 'food' };
  const item = await announce('Honey', { type: 'marketOffer', market });
  const request = await announce('Driver', { type: 'helpSeek' });
  await ruedi.call(giveAllClear, { postId: alert.id });
  await ruedi.call(markPost, { postId: item.id, mark: 'sold' });
  await ruedi.call(markPost, { postId: request.id, mark: 'settled' });

  const [page, rss] = await fetchAll(links);
  for (const { body } of [page, rss]) {
    expect(body).toContain('All clear: No water');
    expect(body).not.toMatch(/Honey|Driver/);
  }
});

test.each([
  [
    'sold items',
    { type: 'marketOffer', market: { isFree: true, category: 'food' } },
    { market: { state: 'sold' } },
    2,
  ],
  ['events', {}, {}, 1],
])('many newer %s leave the news its places', async (_, fields, changes, fileCount) => {
  await announce('Honey', { type: 'news' });
  const template = await read(posts().doc((await announce('Newer', fields)).id));
  const newer = { ...template, ...changes, createdAt: server.time + 1 };
  await Promise.all(Array.from({ length: 3 * WEBSITE_LIMITS.news }, () => posts().add(newer)));
  for (const { body } of (await fetchAll(links)).slice(0, fileCount))
    expect(body).toContain('Honey');
});

test('an empty agenda has the one component that a calendar needs, and no event', async () => {
  const [, , { body }] = await fetchAll(links);
  const components = ICAL.Component.fromString(body).getAllSubcomponents();
  expect(components.map(({ name }) => name)).toEqual(['vtimezone']);
  expect(body).toMatch(/END:VTIMEZONE\r\nEND:VCALENDAR\r\n$/);
});
