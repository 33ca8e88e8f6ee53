import { isFollowing } from '@/domain/accounts/audiences';
import { moveHome } from '@/functions/src/accounts/moveHome';
import { groups, notifications, users } from '@/functions/src/core/collections';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import { followGroup } from '@/functions/src/groups/followers';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { admit, foundGroup, groupIdsOn } from '../support/groups';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, owner, anna, groupId;

const follow = (person, following = true) => person.call(followGroup, { groupId, following });
const follows = async ({ id }) => isFollowing(await read(users().doc(id)), groupId);
const post = (title, visibility = 'region') =>
  publish(owner, { title, visibility, authorGroupId: groupId, groupIds: [groupId] });

async function heardBy({ id }) {
  await server.runJobs();
  return (await readAll(notifications.of(id))).map(({ detail }) => detail).sort();
}

beforeEach(async () => {
  village = await server.foundVillage();
  [owner, anna] = await Promise.all([village.resident('Vreni'), village.resident('Anna')]);
  groupId = (await foundGroup(owner, { joinMode: 'open' })).id;
  await follow(anna);
});

test('followers hear of the public posts that they may read, until they stop', async () => {
  const nextDoor = await village.resident('Max', village.matzendorf);
  await follow(nextDoor);
  await post('For all');
  await post('For Balsthal', 'municipality');
  await post('For members', 'groupInternal');
  await publish(owner, { title: 'In her own name' });
  expect(await heardBy(nextDoor)).toEqual(['For all']);
  await follow(anna, false);
  await post('Later');
  expect(await heardBy(anna)).toEqual(['For Balsthal', 'For all']);
});

test('a follower is neither counted nor listed', async () => {
  expect(await read(groups().doc(groupId))).toMatchObject({ memberCount: 1 });
  expect(await groupIdsOn(anna, owner)).toEqual([]);
});

test('someone who follows, belongs and lives there hears of an official post once', async () => {
  await setOfficial(groupId, village.balsthal.id);
  await admit(owner, groupId, anna);
  await users().doc(anna.id).update({ wantsLocalPosts: true });
  await post('Assembly', 'municipality');
  expect(await heardBy(anna)).toEqual(['Assembly']);
});

test('following lasts through a move within the region, and ends with one out of it', async () => {
  await anna.call(moveHome, { postalCode: village.matzendorf.postalCodes[0] });
  expect(await follows(anna)).toBe(true);

  const beat = await village.resident('Beat');
  await follow(beat);
  await beat.call(moveHome, { postalCode: (await server.foundVillage()).balsthal.postalCodes[0] });
  expect(await follows(beat)).toBe(false);
  expect(await refusalOf(follow(beat))).toBe('notFound');
});

test('following ends with the group', async () => {
  await owner.call(closeGroup, { groupId });
  await server.runJobs();
  expect(await follows(anna)).toBe(false);
});
