import { posts } from '@/functions/src/core/collections';
import { markPost } from '@/functions/src/posts/markPost';

import { read, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let anna, beat;

beforeEach(async () => {
  const village = await server.foundVillage();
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
