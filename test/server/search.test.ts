import { SEARCH_LIMITS } from '@/domain/search/calls';
import { posts } from '@/functions/src/core/collections';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { deletePost } from '@/functions/src/posts/deletePost';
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
  for (let count = 0; count < SEARCH_LIMITS.candidates; count += 1) await publish(max, local);
  expect(await found('lotto')).toEqual(['Lotto for all']);
});
