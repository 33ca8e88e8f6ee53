import { serverCost } from '@/bench/support/serverCost';
import { DAY, HOUR } from '@/domain/durations';
import { dayOf } from '@/domain/time/days';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import { giveAllClear } from '@/functions/src/news/alerts';
import { deletePost } from '@/functions/src/posts/deletePost';
import { saveWasteZone } from '@/functions/src/waste/manageZones';
import { saveWasteKind } from '@/functions/src/waste/saveWasteKind';
import { publishEvent } from '../support/events';
import { foundGroup } from '../support/groups';
import { hide, moderatorOf, targetOf } from '../support/moderation';
import { textAt } from '../support/pages';
import { server } from '../support/server';
import { publish } from '../support/village';
import { foundZone } from '../support/waste';

const NOON = Date.UTC(2037, 2, 10, 11);

let village, clerk, zone, asCouncil, asChoir;

beforeEach(async () => {
  server.time = NOON;
  village = await server.foundVillage();
  clerk = await village.resident('Karin Vogt');
  zone = await foundZone(clerk, village.balsthal.id);
  asCouncil = { authorGroupId: zone.groupId, onWebsite: true };
  asChoir = { authorGroupId: (await foundGroup(clerk, { name: 'Choir' })).id, onWebsite: true };
  // From here on, each test meets a page that is in the cache.
  expect(await week()).toContain('This week in Balsthal 10 March 2037 – 16 March 2037 Nothing');
});

const week = () => textAt(`/week/${village.balsthal.id}/en`);
const event = (title, startsAt, fields = asChoir) =>
  publishEvent(clerk, { startsAt }, { title, ...fields });

test('it shows what is marked public in the municipality for seven days, and no more', async () => {
  const alert = { endsAt: NOON + DAY };
  await publish(clerk, { ...asCouncil, title: 'Boil water', body: 'All of it.', alert });
  await publish(clerk, { ...asCouncil, title: 'Assembly' });
  await publish(clerk, { ...asChoir, title: 'Second prize' });
  await event('Concert', NOON + 6 * DAY);
  await clerk.call(cancelEvent, { postId: (await event('Lotto', NOON + DAY)).id });

  await publish(clerk, { ...asCouncil, title: 'Secret alert', alert, onWebsite: false });
  await publish(clerk.ago(31 * DAY), { ...asCouncil, title: 'Secret: old' });
  const schedule = { publishAt: NOON + DAY, showUntil: null };
  await publish(clerk, { ...asCouncil, title: 'Secret: scheduled', schedule });
  await event('Secret: next week', NOON + 7 * DAY);
  await event('Secret: personal', NOON + DAY, { onWebsite: true });
  await event('Secret: afar', NOON + DAY, { ...asChoir, municipalityId: village.matzendorf.id });

  const text = await week();
  const inOrder = [
    'Important Alert until Wed 11 Mar, 12:00 · Boil water posted 10 Mar All of it.',
    'From the municipality Assembly',
    'Wednesday 11 March 12:00–14:00 Cancelled · Lotto',
    'Monday 16 March 12:00–14:00 Concert Parish hall · Choir',
    'From clubs and shops Second prize Choir',
  ];
  expect(text).toMatch(new RegExp(inOrder.join('.*')));
  expect(text).not.toMatch(/Secret|Vogt/);
  expect(await serverCost(week)).toMatchObject({ reads: 1, writes: 0 });
});

test('a waste day names its zones, unless it is in all', async () => {
  const hill = { ...zone, zoneId: `hill${zone.zoneId}` };
  await clerk.call(saveWasteZone, { ...hill, name: 'Hill' });
  const on = (...days) => days.map((later) => ({ day: dayOf(NOON, later) }));
  await clerk.call(saveWasteKind, { ...zone, kind: 'Paper', add: on(1, 7) });
  await clerk.call(saveWasteKind, { ...hill, kind: 'Paper', add: on(1) });
  await clerk.call(saveWasteKind, { ...hill, kind: 'Glass', add: on(2), note: 'out by 7:00' });
  expect((await week()).trim()).toMatch(
    /Waste days Wednesday 11 March Paper Thursday 12 March Glass \(Hill\): out by 7:00$/,
  );
});

test.each([
  ['unmarked', (post) => publish(clerk, { ...post, onWebsite: false })],
  ['moved', (post) => publish(clerk, { ...post, municipalityId: village.matzendorf.id })],
  ['deleted', ({ id }) => clerk.call(deletePost, { postId: id })],
  ['hidden', async (post) => hide(await moderatorOf(village, 'Mona'), targetOf('post', post))],
  ['ended', () => (server.time += HOUR)],
  ['a closed group’s', () => clerk.call(closeGroup, { groupId: asChoir.authorGroupId })],
])('a post that is %s leaves it at once', async (_, change) => {
  const schedule = { publishAt: null, showUntil: NOON + HOUR };
  const post = await publish(clerk, { ...asChoir, title: 'Second prize', schedule });
  expect(await week()).toContain('Second prize');
  await change(post);
  expect(await week()).not.toContain('Second prize');
});

test('an alert stops being urgent when it ends or is cleared, and an event goes when it is over', async () => {
  const raise = (title, endsAt) => publish(clerk, { ...asCouncil, title, alert: { endsAt } });
  await raise('Road closed', NOON + HOUR);
  await event('Concert', NOON + HOUR);
  await clerk.call(giveAllClear, { postId: (await raise('Boil water', NOON + DAY)).id });
  expect(await week()).toMatch(/Important.*Road closed.*municipality All clear: Boil water/);
  server.time += HOUR;
  expect(await week()).toMatch(/2037 From the municipality.*Alert ended.*Road closed.*Concert/);
  server.time += 2 * HOUR;
  expect(await week()).not.toContain('Concert');
});
