import { chatBetween, say } from '@/dev/demo/messages';
import { DAY, HOUR } from '@/domain/durations';
import { dayOf } from '@/domain/time/days';
import { moveHome } from '@/functions/src/accounts/moveHome';
import { posts, regions, users } from '@/functions/src/core/collections';
import { lendItem, loanParties } from '@/functions/src/market/loans';
import { markPost } from '@/functions/src/posts/markPost';

import { search } from '@/functions/src/search/search';
import { marketSource } from '@/lib/api/market';
import { sectionSource } from '@/lib/api/posts';
import { foundGroup } from '../support/groups';
import { rowsOf, takePhoneOf } from '../support/lists';
import { newPushesTo } from '../support/pushes';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, anna, beat;

beforeEach(async () => {
  server.time = dayOf(server.time, 1) + 12 * HOUR;
  village = await server.foundVillage();
  [anna, beat] = [await village.resident('Anna'), await village.resident('Beat')];
});

const stored = ({ id }) => read(posts().doc(id));
const mark = (person, { id }, as) => person.call(markPost, { postId: id, mark: as });
const offer = (changes) =>
  publish(anna, {
    type: 'marketOffer',
    market: { priceRappen: 1250, isFree: false, category: 'sport', ...changes },
  });

test('free forces the price to null', async () => {
  expect(await stored(await offer({ isFree: true }))).toMatchObject({
    section: 'market',
    inFeed: false,
    market: { priceRappen: null, state: 'available' },
  });
});

test.each([
  [10_000_001, 'priceTooHigh'],
  [-1, 'priceInvalid'],
  [12.5, 'priceInvalid'],
])('%d rappen are refused as %s', async (priceRappen, code) => {
  expect(await refusalOf(offer({ priceRappen }))).toBe(code);
});

test('only its owner changes the state of an item, and an edit keeps it', async () => {
  const item = await offer();
  expect(await refusalOf(mark(beat, item, 'sold'))).toBe('forbidden');
  await mark(anna, item, 'reserved');
  await publish(anna, { ...item, title: 'Sledge' });
  expect((await stored(item)).market.state).toBe('reserved');
});

test('only help is settled, and opening it again never unhides it', async () => {
  const request = await publish(anna, { type: 'helpSeek' });
  await mark(anna, request, 'settled');
  expect(await stored(request)).toMatchObject({ status: 'closed', inHelp: true });
  expect(await refusalOf(mark(anna, request, 'sold'))).toBe('invalidInput');
  expect(await refusalOf(mark(anna, await offer(), 'settled'))).toBe('invalidInput');

  await posts().doc(request.id).update({ status: 'hidden', audiences: [] });
  expect(await refusalOf(mark(anna, request, 'open'))).toBe('forbidden');
});

async function after(duration) {
  await server.runJobs();
  server.time += duration;
  await server.runJobs();
}

/** How many posts the person sees in the market, under Help and in a search. */
async function listedTo(person) {
  const user = await read(users().doc(person.id));
  const account = { user, region: await read(regions().doc(user.regionId)) };
  takePhoneOf(person);
  const lists = [
    await rowsOf(marketSource(account, { type: 'all', category: 'all', onlyFree: false })),
    await rowsOf(sectionSource(account, 'help', 'all')),
    (await person.call(search, { query: 'fountain' })).posts,
  ];
  return lists.map(({ length }) => length);
}

test('a price of 0 is free, and a unit goes with a price', async () => {
  expect((await stored(await offer({ priceRappen: 0, unit: 'kg' }))).market).toEqual({
    priceRappen: null,
    isFree: true,
    category: 'sport',
    state: 'available',
  });
  expect((await stored(await offer({ unit: 'kg' }))).market.unit).toBe('kg');
});

test('what is sold or settled leaves the lists of others after a day, until it is opened again', async () => {
  const [item, request] = [await offer(), await publish(anna, { type: 'helpSeek' })];
  await mark(anna, item, 'sold');
  await mark(anna, request, 'settled');
  await after(DAY - 1);
  expect(await listedTo(beat)).toEqual([1, 1, 2]);
  await after(1);
  await publish(anna, { ...item, body: 'Edited' });
  expect([await listedTo(beat), await listedTo(anna)]).toEqual([
    [0, 0, 0],
    [1, 1, 0],
  ]);

  await mark(anna, item, 'available');
  await mark(anna, request, 'open');
  expect(await listedTo(beat)).toEqual([1, 1, 2]);
});

test('an item stays listed if it is only sold out, or was marked as sold by mistake', async () => {
  const [eggs, sledge] = [await offer(), await offer()];
  await mark(anna, eggs, 'soldOut');
  await mark(anna, sledge, 'sold');
  await mark(anna, sledge, 'available');
  await after(2 * DAY);
  expect(await listedTo(beat)).toEqual([2, 0, 2]);
});

test('after 60 days a private author is asked about an item that is not sold', async () => {
  const [item, sold] = [await offer(), await offer()];
  await mark(anna, sold, 'sold');
  const shop = await foundGroup(anna, { kind: 'business' });
  await publish(anna, { type: 'marketOffer', market: item.market, authorGroupId: shop.id });
  await after(59 * DAY);
  expect(await server.pushesTo(anna)).toEqual([]);
  await after(DAY);
  expect(await server.pushesTo(anna)).toEqual(['Is this still available?']);
});

describe('a loan', () => {
  let drill, threadId;
  const lend = (days, changes, person = anna) =>
    person.call(lendItem, {
      postId: drill.id,
      until: server.time + days * DAY,
      threadId,
      ...changes,
    });
  const reminders = async () =>
    [await server.pushesTo(anna), await server.pushesTo(beat)].map((all) =>
      all.filter((title) => title.includes('today')),
    );

  beforeEach(async () => {
    drill = await offer({ forLending: true });
    threadId = await chatBetween(beat, anna, drill.id);
    await say(server.services, beat, { threadId, text: 'May I?' });
  });

  test('names no borrower, outlasts an edit, and reminds both on its last day', async () => {
    await lend(2);
    await lend(3);
    await publish(anna, { ...drill, title: 'Drill' });
    expect((await stored(drill)).market).toMatchObject({
      state: 'lent',
      lentUntil: dayOf(server.time, 3),
    });
    expect(JSON.stringify(await stored(drill))).not.toContain(beat.id);
    await after(2 * DAY);
    expect(await reminders()).toEqual([[], []]);
    await after(DAY);
    expect(await reminders()).toEqual([
      ['What you lent is due back today'],
      ['Please give this back today'],
    ]);
  });

  test('reminds both after they have moved away from the item’s readers', async () => {
    await publish(anna, { ...drill, title: 'Drill', visibility: 'municipality' });
    await lend(1);
    const postalCode = village.matzendorf.postalCodes[0];
    await Promise.all([anna, beat].map((person) => person.call(moveHome, { postalCode })));
    await after(DAY);
    expect(await newPushesTo(anna)).toContain('What you lent is due back today\nDrill');
    expect(await newPushesTo(beat)).toEqual(['Please give this back today\nDrill · Anna Muster']);
  });

  test('does not tell the borrower the title of an item that is hidden', async () => {
    await lend(1);
    await posts().doc(drill.id).update({ status: 'hidden', audiences: [] });
    await after(DAY);
    expect(await newPushesTo(beat)).toEqual(['Please give this back today\nAnna Muster']);
  });

  test('that ends early reminds nobody, and is forgotten', async () => {
    await lend(2);
    await mark(anna, drill, 'available');
    await after(2 * DAY);
    expect(await reminders()).toEqual([[], []]);
    expect(await readAll(loanParties().where('postId', '==', drill.id))).toEqual([]);
  });

  test('needs the owner, an item for lending, a day to come and a chat of one’s own', async () => {
    expect(await refusalOf(lend(2, {}, beat))).toBe('forbidden');
    expect(await refusalOf(lend(2, { postId: (await offer()).id }))).toBe('invalidInput');
    for (const days of [-1, 400]) expect(await refusalOf(lend(days))).toBe('returnDayInvalid');
    expect(await refusalOf(lend(2, { threadId: 'direct_other_people' }))).toBe('notFound');
  });
});
