import { SEARCH_LIMITS } from '@/domain/search/calls';
import { dayOf } from '@/domain/time/days';
import { posts, profiles, users, wasteZones } from '@/functions/src/core/collections';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { deletePost } from '@/functions/src/posts/deletePost';
import { markPost } from '@/functions/src/posts/markPost';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { search } from '@/functions/src/search/search';

import { admit, foundGroup } from '../support/groups';
import { server } from '../support/server';
import { publish } from '../support/village';

let village, anna, max;

beforeEach(async () => {
  village = await server.foundVillage();
  anna = await village.resident('Anna');
  max = await village.resident('Max', village.matzendorf);
});

async function found(query, person = anna) {
  const { groups, posts } = await person.call(search, { query });
  return [...groups.map(({ name }) => name), ...posts.map(({ title }) => title)];
}

test('a word or its start finds posts and groups, whatever its case and accents', async () => {
  const market = { isFree: true, category: 'children' };
  await publish(max, { type: 'marketOffer', market, title: 'Kindervelo', body: 'Aus Zürich' });
  await foundGroup(max, { name: 'Kinderchor' });
  for (const query of ['kinderv', 'zuerich', 'zurich', 'ZÜR', 'zürich kind']) {
    expect(await found(query)).toEqual(['Kindervelo']);
  }
  expect(await found('kinder')).toEqual(['Kinderchor', 'Kindervelo']);
  for (const query of ['kindervelo bern', '?!', '']) expect(await found(query)).toEqual([]);
});

test('articles and prepositions do not stand in the way', async () => {
  await publish(max, { title: 'Vélo d’enfant', body: 'Dienstag' });
  for (const query of ['un vélo', 'Vélo pour enfant', 'ein Velo', 'die']) {
    expect(await found(query)).toEqual(['Vélo d’enfant']);
  }
});

test('it shows only what the reader may see now', async () => {
  const club = await foundGroup(max);
  await admit(max, club.id, anna);
  await publish(max, { title: 'Fest forum', visibility: 'groupInternal', groupIds: [club.id] });
  const [narrowed, hidden, deleted] = await Promise.all(
    ['narrowed', 'hidden', 'deleted'].map((fate) => publish(max, { title: `Fest ${fate}` })),
  );
  expect(await found('fest')).toHaveLength(4);
  expect(await found('fest', await (await server.foundVillage()).resident('Sepp'))).toEqual([]);

  await anna.call(changeMembership, { groupId: club.id, action: 'leave' });
  await publish(max, { ...narrowed, visibility: 'municipality' });
  await posts().doc(hidden.id).update({ status: 'hidden', audiences: [] });
  await max.call(deletePost, { postId: deleted.id });
  expect(await found('fest')).toEqual([]);
});

test('what the reader may not see does not crowd out what they may', async () => {
  await publish(max.ago(1000), { title: 'Lotto for all' });
  const local = { title: 'Lotto', visibility: 'municipality' };
  for (let count = 0; count < SEARCH_LIMITS.posts; count += 1) await publish(max, local);
  expect(await found('lotto')).toEqual(['Lotto for all']);
});

async function allPages(query) {
  const pages = [await anna.call(search, { query })];
  while (pages.at(-1).next) pages.push(await anna.call(search, { query, from: pages.at(-1).next }));
  return pages
    .flatMap((page) => [...page.groups, ...page.posts])
    .map((one) => one.title ?? one.name);
}

test('parts of words, hyphens and plurals find posts and groups', async () => {
  for (const title of ['Kindervelo', 'E-Bike', 'Katze']) await publish(max, { title });
  await foundGroup(max, { name: 'Ski-Club' });
  const queries = ['Velos', 'ebike', 'Katzen', 'skiclub'];
  expect(await Promise.all(queries.map((query) => found(query)))).toEqual([
    ['Kindervelo'],
    ['E-Bike'],
    ['Katze'],
    ['Ski-Club'],
  ]);
});

test('an old title is found among many newer matches, and comes first of all pages', async () => {
  await publish(max.ago(9000), { title: 'Ring gefunden' });
  const titles = Array.from({ length: 41 }, (_, at) => `Nummer ${at}`);
  for (const [at, title] of titles.entries())
    await publish(max.ago(at), { title, body: 'gefunden' });
  expect(await found('Ring gefunden')).toEqual(['Ring gefunden']);
  expect(await allPages('gefunden')).toEqual(['Ring gefunden', ...titles]);
  expect(await allPages('nummer')).toEqual(titles);
});

test('each of many namesake clubs is found, and each post to all of them once', async () => {
  const names = [...'ABCDEFGHIJKL'].map((letter) => `Musikverein ${letter}wil`);
  const groupIds = [];
  for (const name of names) groupIds.push((await foundGroup(anna, { name })).id);
  for (const at of names.keys())
    await publish(anna, { title: `Probe ${at}`, visibility: 'groups', groupIds });
  expect(await found('Musikverein Lwil', max)).toEqual(['Musikverein Lwil']);
  expect((await allPages('musikverein')).sort()).toEqual(names);
  expect(await found('probe')).toHaveLength(12);
});

test('a result shows its post as it is now', async () => {
  const market = { isFree: true, category: 'sport' };
  const { id } = await publish(max, { type: 'marketOffer', title: 'Schlitten', market });
  const result = async () => (await anna.call(search, { query: 'schlitten' })).posts;
  await max.call(markPost, { postId: id, mark: 'reserved' });
  expect(await result()).toMatchObject([{ market: { state: 'reserved' } }]);
  await max.call(deleteAccount, { withPostsAndComments: false });
  await server.runJobs();
  expect(await result()).toMatchObject([{ authorUserId: null, authorName: null }]);
});

test('it finds the listed neighbours, and nobody else', async () => {
  await village.resident('Olga Oberholzer');
  await village.resident('Otto Oberholzer', village.matzendorf);
  const shy = await village.resident('Oda Oberholzer');
  await profiles().doc(shy.id).update({ directoryOptOut: true });
  const guest = await village.guest('Gina', anna, (await foundGroup(anna)).id);
  expect((await anna.call(search, { query: 'holzer' })).people).toMatchObject([
    { firstName: 'Olga' },
  ]);
  expect((await guest.call(search, { query: 'holzer' })).people).toEqual([]);
});

test('it finds a kind of waste, with its next day once a zone is chosen', async () => {
  const { regionId, balsthal } = village;
  const pickups = [-1, 3].map((days) => ({ kind: 'Altpapier', day: dayOf(server.time, days) }));
  await wasteZones()
    .doc(regionId)
    .set({ id: regionId, regionId, municipalityId: balsthal.id, pickups });
  const waste = async (person) => (await person.call(search, { query: 'papier' })).waste;
  expect(await waste(max)).toEqual([]);
  expect(await waste(anna)).toEqual([{ kind: 'Altpapier', next: null }]);
  await users()
    .doc(anna.id)
    .update({ waste: { zoneId: regionId, mutedKinds: [] } });
  expect(await waste(anna)).toEqual([{ kind: 'Altpapier', next: pickups[1] }]);
});
