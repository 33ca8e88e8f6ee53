import { WATCH_LIMITS } from '@/domain/market/watch';
import { nextDaytime } from '@/domain/notifications/timing';
import { watchMarket } from '@/functions/src/market/watches';
import { refusalOf, server } from '../support/server';
import { publish } from '../support/village';

const TOLD = 'New offer for your search';
let anna, max;

beforeEach(async () => {
  server.time = nextDaytime(server.time);
  const village = await server.foundVillage();
  anna = await village.resident('Anna');
  max = await village.resident('Max', village.matzendorf);
});

const offer = (title, category = 'other', fields = {}) =>
  publish(max, { type: 'marketOffer', title, market: { isFree: true, category }, ...fields });
const watch = (what, watching = true) => anna.call(watchMarket, { ...what, watching });

test('a new offer that matches tells the watcher once, until the watch is removed', async () => {
  await watch({ query: 'ein Velo' });
  await watch({ category: 'children' });
  await publish(max, { ...(await offer('Kindervelo', 'children')), body: 'Edited' });
  expect(await server.pushesTo(anna)).toEqual([TOLD]);

  await watch({ query: 'ein velo' }, false);
  await offer('Damenvelo');
  await offer('Puppe', 'children');
  expect(await server.pushesTo(anna)).toEqual([TOLD, TOLD]);
});

test('nobody hears of what they may not read, of a wanted item or of their own', async () => {
  await watch({ query: 'velo' });
  await max.call(watchMarket, { query: 'velo', watching: true });
  await offer('Velo', 'other', { visibility: 'municipality' });
  await offer('Velo', 'other', { type: 'marketSeek' });
  expect([await server.pushesTo(anna), await server.pushesTo(max)]).toEqual([[], []]);
});

test('a watch needs a word or a category, and their number is limited', async () => {
  expect(await refusalOf(watch({}))).toBe('invalidInput');
  expect(await refusalOf(watch({ query: '?!' }))).toBe('invalidInput');
  for (let at = 0; at < WATCH_LIMITS.count; at += 1) await watch({ query: `thing ${at}` });
  await watch({ query: 'thing 0' });
  expect(await refusalOf(watch({ query: 'more' }))).toBe('tooManyWatches');
});
