/** What can happen in a world. Each makes its calls, and notes the outcome among the facts. */
import { randomUUID } from 'node:crypto';
import { say } from '@/dev/demo/messages';
import { threadIdOf } from '@/domain/chat/thread';
import { DAY } from '@/domain/durations';
import { MAX_PINS } from '@/domain/posts/pins';
import { moveHome } from '@/functions/src/accounts/moveHome';
import { openChat } from '@/functions/src/chat/openChat';
import { saveComment } from '@/functions/src/comments/saveComment';
import { profiles, users } from '@/functions/src/core/collections';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { followGroup } from '@/functions/src/groups/followers';
import { acceptInvitation } from '@/functions/src/groups/invitations';
import { saveTeam } from '@/functions/src/groups/teams';
import { castVote } from '@/functions/src/polls/castVote';
import { pinPost } from '@/functions/src/posts/pinPost';
import { savePost } from '@/functions/src/posts/savePost';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { answer } from '../../support/events';
import { dismiss, hide, report, targetOf } from '../../support/moderation';
import { refusalOf, server } from '../../support/server';
import { CAKE, take } from '../../support/shifts';
import {
  forumOf,
  isCalledOff,
  isForMembersOf,
  isMeantFor,
  isMember,
  isPublic,
  manages,
  maySee,
  placeOf,
} from './whoMaySee';
import { newWord } from './world';

const TYPES = ['news', 'event', 'event', 'poll', 'helpSeek', 'marketOffer'];

function detailsOf(type) {
  const startsAt = server.time + 7 * DAY;
  const event = { startsAt, endsAt: startsAt, place: 'Hall', shifts: [{ ...CAKE, needed: 9 }] };
  if (type === 'event') return { event };
  if (type === 'poll') return { poll: { options: ['Yes', 'No'], closesAt: startsAt, named: true } };
  return type === 'marketOffer' ? { market: { isFree: true, category: 'other' } } : {};
}

function chooseReaders({ pick, places, groups }, writer, { asGroup, place }) {
  const own = asGroup ? [asGroup] : groups.filter((group) => isMember(writer, group));
  const inTeamOf = own.filter(({ team }) => team.members.has(writer));
  const home = placeOf(asGroup ?? writer);
  // A post and a group stay in their region when the writer moves away.
  const region = places.filter(({ regionId }) => regionId === (place ?? home).regionId);
  const choice = pick([
    { visibility: 'region' },
    ...(region.includes(home) ? [{ visibility: 'municipality', place: home }] : []),
    ...(inTeamOf.length > 0 ? [{ visibility: 'team', groups: [pick(inTeamOf)] }] : []),
    ...(own.length > 0 ? [{ visibility: 'groups', groups: [pick(own), pick(own)] }] : []),
    ...(own.length > 0 ? [{ visibility: 'groupInternal', groups: [pick(own)] }] : []),
  ]);
  return { place: pick(region), groups: [], onWebsite: pick([true, true, false]), ...choice };
}

function save(writer, { id, type, word, visibility, place, groups, asGroup, onWebsite }) {
  return writer.call(savePost, {
    ...{ id, type, visibility, onWebsite, title: word, body: '', ...detailsOf(type) },
    municipalityId: place.id,
    groupIds: groups.map((group) => group.id),
    teamId: groups[0]?.team.id,
    authorGroupId: asGroup?.id,
  });
}

const newPost = (world, author, asGroup) => ({
  ...{ id: randomUUID(), word: newWord(world), type: world.pick(TYPES), author, asGroup },
  ...{ isHidden: false, comments: [], coming: new Set(), helping: new Set(), declining: new Set() },
  voting: new Set(),
  ...chooseReaders(world, author, { asGroup }),
});

const isBeyondGuest = (writer, post) => !!writer.host && !post.asGroup && isPublic(post);

export async function write(world, { person, group }) {
  const asGroup = group.editors.has(person) ? world.pick([group, group, undefined]) : undefined;
  const post = newPost(world, person, asGroup);
  const outcome = await refusalOf(save(person, post));
  expect(outcome).toBe(isBeyondGuest(person, post) ? 'residentsOnly' : 'not refused');
  if (outcome === 'not refused') world.posts.push(post);
}

export async function writeToTeam(world, { group }) {
  const author = world.pick([...group.team.members]);
  const asGroup = group.editors.has(author) ? group : undefined;
  const readers = { visibility: 'team', groups: [group], place: placeOf(asGroup ?? author) };
  const post = { ...newPost(world, author, asGroup), ...readers };
  await save(author, post);
  world.posts.push(post);
}

async function changeTeam(_, { person, group }) {
  if (!isMember(person, group)) return;
  const { id, members } = group.team;
  const change = members.delete(person) ? 'drop' : 'add';
  if (change === 'add') members.add(person);
  await group.owner.call(saveTeam, { id, groupId: group.id, [change]: [person.id] });
}

async function changeReaders(world, { post }) {
  const writer = post.asGroup?.owner ?? post.author;
  if (!manages(writer, post)) return;
  const readers = chooseReaders(world, writer, post);
  if (isBeyondGuest(writer, { ...post, ...readers })) return;
  const leavesTeam = post.visibility === 'team' && readers.visibility !== 'team';
  const hasResponses =
    post.comments.length + post.coming.size + post.helping.size + post.voting.size > 0;
  const staysInside = isPublic(readers)
    ? readers.visibility === post.visibility && readers.place === post.place
    : !leavesTeam && readers.groups.every((one) => isForMembersOf(one, post));
  const isLocked = post.visibility !== 'region' && hasResponses && !staysInside;
  const outcome = await refusalOf(save(writer, { ...post, ...readers }));
  expect(outcome).toBe(isLocked ? 'audienceLocked' : 'not refused');
  if (!isLocked) Object.assign(post, readers);
  if (post.pinnedIn !== forumOf(post)) post.pinnedIn = undefined;
}

async function respond(world, { person, post }) {
  const comment = { id: randomUUID(), postId: post.id, body: newWord(world) };
  const ways = [
    [() => person.call(saveComment, comment), () => post.comments.push({ ...comment, person })],
    [() => answer(person, post), () => post.coming.add(person)],
    [() => answer(person, post, false), () => post.coming.delete(person)],
    [() => take(person, post, CAKE), () => post.helping.add(person)],
  ];
  const [call, note] = post.type === 'event' ? world.pick(ways) : ways[0];
  const isAnswer = call !== ways[0][0];
  const ifSeen = isAnswer && isCalledOff(post) ? 'eventCancelled' : 'not refused';
  const outcome = await refusalOf(call());
  expect(outcome).toBe(maySee(person, post) ? ifSeen : 'notFound');
  if (outcome !== 'not refused') return;
  note();
  if (!isAnswer) return;
  const takesPart = post.coming.has(person) || post.helping.has(person);
  post.declining[takesPart ? 'delete' : 'add'](person);
}

async function vote({ posts, pick }, { person }) {
  const post = pick(posts.filter(({ type }) => type === 'poll'));
  const outcome = await refusalOf(
    person.call(castVote, { postId: post.id, optionId: '0', named: true }),
  );
  const ifSeen = person.host && isPublic(post) ? 'residentsOnly' : 'not refused';
  expect(outcome).toBe(maySee(person, post) ? ifSeen : 'notFound');
  if (outcome === 'not refused') post.voting.add(person);
}

async function pin({ posts }, { person, post }) {
  const forum = forumOf(post);
  if (forum && posts.filter(({ pinnedIn }) => pinnedIn === forum).length === MAX_PINS) return;
  for (const one of [person, forum?.owner ?? person]) {
    const outcome = await refusalOf(one.call(pinPost, { postId: post.id, pinned: true }));
    const ifSeen = one === forum?.owner ? 'not refused' : 'forbidden';
    expect(outcome).toBe(maySee(one, post) ? ifSeen : 'notFound');
    if (outcome === 'not refused') post.pinnedIn = forum;
  }
}

/** Chance alone seldom has a forum's poll both answered and pinned. */
export async function askMembers(world, { person, group }) {
  const readers = { visibility: 'groupInternal', groups: [group], place: group.home };
  const post = { ...newPost(world, group.owner, group), ...readers, type: 'poll' };
  await save(group.owner, post);
  world.posts.push(post);
  for (const member of group.members) await vote({ ...world, posts: [post] }, { person: member });
  await pin(world, { person, post });
}

export async function moderate({ people, moderator }, { post }) {
  const reporter = people.find((person) => person !== post.author && isMeantFor(person, post));
  if (!reporter) return;
  await report(reporter, targetOf('post', post));
  await (post.isHidden ? dismiss : hide)(moderator, targetOf('post', post));
  post.isHidden = !post.isHidden;
}

async function changeStanding({ pick }, { person, group }) {
  const ask = (action) => person.call(changeMembership, { groupId: group.id, action });
  const decide = (action) =>
    group.owner.call(changeMembership, { groupId: group.id, action, userId: person.id });
  if (person === group.owner || group.removed.has(person)) return;
  group.editors.delete(person);
  group.team.members.delete(person);
  if (group.members.delete(person)) {
    if (pick([true, false])) group.removed.add(person);
    await (group.removed.has(person) ? decide('remove') : ask('leave'));
  } else if (group.asking.delete(person)) {
    await decide('approve');
    group.members.add(person);
  } else {
    const isLocal = person.home.regionId === group.home.regionId;
    expect(await refusalOf(ask('join'))).toBe(isLocal ? 'not refused' : 'notFound');
    if (!isLocal) await person.call(acceptInvitation, { code: group.code });
    (group.joinMode === 'open' ? group.members : group.asking).add(person);
  }
}

/** Chance alone seldom removes an editor who has written, or has someone decline. */
export async function dismissAuthor(world, { group }) {
  const author = [...group.members].find((one) => one !== group.owner);
  if (!author) return;
  const about = { groupId: group.id, userId: author.id };
  await group.owner.call(changeMembership, { ...about, action: 'setRole', role: 'editor' });
  for (const asGroup of [group, undefined]) {
    const readers = {
      visibility: 'groupInternal',
      groups: [group],
      place: placeOf(asGroup ?? author),
    };
    const post = { ...newPost(world, author, asGroup), ...readers, type: 'event' };
    await save(author, post);
    await answer(group.owner, post, false);
    post.declining.add(group.owner);
    world.posts.push(post);
  }
  await group.owner.call(changeMembership, { ...about, action: 'remove' });
  group.members.delete(author);
  group.editors.delete(author);
  group.team.members.delete(author);
  group.removed.add(author);
}

async function optOut(_, { person }) {
  await profiles().doc(person.id).update({ directoryOptOut: true });
  person.isUnlisted = true;
}

async function chat(world, { group }) {
  const text = newWord(world);
  await say(server.services, group.owner, { threadId: threadIdOf.group(group.id), text });
  group.messages.push(text);
}

/** Someone writes to the group's inbox, and an editor answers. */
export async function enquire(world, { person, group }) {
  const isWelcome = person.home.regionId === group.home.regionId || isMember(person, group);
  const opening = person.call(openChat, { groupId: group.id });
  expect(await refusalOf(opening)).toBe(isWelcome ? 'not refused' : 'notFound');
  if (!isWelcome) return;
  const { threadId } = await opening;
  if (!world.enquiries.some(({ id }) => id === threadId)) {
    world.enquiries.push({ id: threadId, sender: person, group, messages: [] });
  }
  for (const writer of [person, group.owner]) {
    const text = newWord(world);
    await say(server.services, writer, { threadId, text });
    world.enquiries.find(({ id }) => id === threadId).messages.push(text);
  }
}

async function changeRole(_, { person, group }) {
  if (person === group.owner || !isMember(person, group)) return;
  const role = group.editors.delete(person) ? 'member' : 'editor';
  if (role === 'editor') group.editors.add(person);
  const change = { groupId: group.id, action: 'setRole', userId: person.id, role };
  await group.owner.call(changeMembership, change);
}

/** No fact changes, since following must show a person nothing more. */
async function followIt(_, { person, group }) {
  const outcome = await refusalOf(person.call(followGroup, { groupId: group.id, following: true }));
  expect(outcome).toBe(person.home.regionId === group.home.regionId ? 'not refused' : 'notFound');
}

async function turnOff({ places }, { person, place }) {
  if (place === person.home || place.regionId !== person.home.regionId) return;
  person.turnedOff.add(place);
  const on = places.filter((one) => one.regionId === place.regionId && !person.turnedOff.has(one));
  const selectedMunicipalityIds = on.map(({ id }) => id);
  await users().doc(person.id).update({ selectedMunicipalityIds });
}

async function move(_, { person, place }) {
  if (person.hasMoved) return;
  await person.call(moveHome, { postalCode: place.postalCodes[0] });
  if (place.regionId !== person.home.regionId) person.turnedOff.clear();
  person.turnedOff.delete(place);
  Object.assign(person, { home: place, host: undefined, hasMoved: true });
}

async function quit({ people, groups }, { person }) {
  if (people.some(({ isGone }) => isGone) || groups.some(({ owner }) => owner === person)) return;
  await person.call(deleteAccount, {});
  groups.forEach(({ members }) => members.delete(person));
  person.isGone = true;
}

const times = (count, happening) => Array(count).fill(happening);

export const HAPPENINGS = [
  ...times(10, respond),
  ...times(6, changeStanding),
  ...times(4, changeTeam),
  ...times(4, changeReaders),
  ...times(3, vote),
  ...times(2, pin),
  ...times(3, turnOff),
  ...times(2, write),
  ...times(3, moderate),
  ...times(2, chat),
  ...times(2, enquire),
  ...times(2, changeRole),
  ...times(2, followIt),
  ...times(2, move),
  optOut,
  quit,
];

export async function letHappen(world, happening) {
  const { pick, people, groups, posts, places } = world;
  const group = pick(groups);
  // Half of the time it is one of the group's members, or few would ever leave or write for it.
  const person = pick(pick([people.filter(({ isGone }) => !isGone), [...group.members]]));
  await happening(world, { person, group, post: pick(posts), place: pick(places) });
  await server.runJobs();
  // Whoever a post is no longer meant for loses their place, their shift and their named vote.
  for (const post of posts) {
    for (const outsider of people.filter((one) => !isMeantFor(one, post))) {
      post.coming.delete(outsider);
      post.helping.delete(outsider);
      post.declining.delete(outsider);
      post.voting.delete(outsider);
    }
  }
}
