import { moveHome } from '@/functions/src/accounts/moveHome';
import { bookmarks, posts, users } from '@/functions/src/core/collections';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import { deletePost } from '@/functions/src/posts/deletePost';
import { ownPostsSource } from '@/lib/api/posts';
import { admit, foundGroup } from '../support/groups';
import { rowsOf, takePhoneOf } from '../support/lists';
import { castOfPeople, whoMay } from '../support/rules';
import { read, readAll, server } from '../support/server';
import { publish } from '../support/village';

let village, people, olga, nora;

beforeEach(async () => {
  village = await server.foundVillage();
  people = await castOfPeople(village);
  ({ owner: olga, neighbour: nora } = people);
});

async function ownTitles(person) {
  takePhoneOf(person);
  const rows = await rowsOf(ownPostsSource(await read(users().doc(person.id))));
  return rows.map(({ title }) => title).sort();
}

test('posts that a move or a closed group left behind are found, edited and deleted', async () => {
  const { id: groupId } = await foundGroup(nora);
  await admit(nora, groupId, olga);
  await publish(nora, { title: 'Not hers' });
  const local = await publish(olga, { title: 'Local', visibility: 'municipality' });
  const forClub = await publish(olga, { title: 'Club', visibility: 'groups', groupIds: [groupId] });
  await nora.call(closeGroup, { groupId });
  await olga.call(moveHome, { postalCode: village.matzendorf.postalCodes[0] });
  await server.runJobs();
  expect(await ownTitles(olga)).toEqual(['Club', 'Local']);

  await publish(olga, { ...local, title: 'Local again' });
  await publish(olga, { ...forClub, title: 'Club again', groupIds: [] });
  expect(await ownTitles(olga)).toEqual(['Club again', 'Local again']);
  expect((await read(posts().doc(local.id))).municipalityId).toBe(village.balsthal.id);
  for (const { id } of [local, forClub]) await olga.call(deletePost, { postId: id });
  expect(await ownTitles(olga)).toEqual([]);
});

test('an editor finds what they wrote as their group, and a guest what they wrote in its forum', async () => {
  const { id } = await foundGroup(olga);
  const guest = await village.guest('Gina', olga, id);
  await publish(olga, { title: 'Concert', authorGroupId: id });
  await publish(guest, { title: 'Lift', visibility: 'groupInternal', groupIds: [id] });
  expect([await ownTitles(olga), await ownTitles(guest)]).toEqual([['Concert'], ['Lift']]);
});

test('only its owner reads and writes a bookmark, of a post that they may read', async () => {
  const { id } = await publish(nora);
  const foreign = await publish(people.nextDoor, { visibility: 'municipality' });
  const at = (db, postId = id) => db.doc(`users/${olga.id}/bookmarks/${postId}`);
  const save = (postId, more) => (db) => at(db, postId).set({ postId, createdAt: 1, ...more });
  for (const action of [save(id), (db) => at(db).parent.get(), (db) => at(db).delete()])
    expect(await whoMay(people, action)).toEqual(['owner']);
  const malformed = [{ note: 'x' }, { postId: 'other' }, { createdAt: 'now' }];
  for (const action of [save(foreign.id), save('none'), ...malformed.map((more) => save(id, more))])
    expect(await whoMay(people, action)).toEqual([]);
});

test('a bookmark goes with its post', async () => {
  const { id: postId } = await publish(nora);
  await bookmarks.of(olga.id).doc(postId).set({ postId, createdAt: 1 });
  await nora.call(deletePost, { postId });
  await server.runJobs();
  expect(await readAll(bookmarks.of(olga.id))).toEqual([]);
});
