/** Every role against every action on a group, through the calls and through the rules. */
import { randomUUID } from 'node:crypto';

import { changeMembership } from '@/functions/src/groups/changeMembership';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import { saveGroup } from '@/functions/src/groups/saveGroup';
import { deleteTeam, saveTeam } from '@/functions/src/groups/teams';
import { deletePost } from '@/functions/src/posts/deletePost';
import { websiteLinks } from '@/functions/src/website/websiteFeed';

import { admit, formTeam, foundGroup } from '../support/groups';
import { castOfPeople, whoMay } from '../support/rules';
import { refusalOf, server } from '../support/server';
import { publish } from '../support/village';

const OWNER = ['owner'];
const ADMINS = ['admin', ...OWNER];
const EDITORS = ['editor', ...ADMINS];
const MEMBERS = ['member', ...EDITORS];
const REGION = ['nextDoor', 'neighbour', 'removed', 'applicant', ...MEMBERS];

let village, people, group, team, forumPost;

const change = (actor, action, person, role) =>
  actor.call(changeMembership, {
    groupId: group.id,
    action,
    ...(person && { userId: person.id }),
    ...(role && { role }),
  });

/** A new resident who stands with the group as named. */
async function someone(standing) {
  const person = await village.resident('Toni');
  if (standing === 'applicant') await change(person, 'join');
  else await admit(people.owner, group.id, person, standing === 'removed' ? 'admin' : standing);
  if (standing === 'removed') await change(people.owner, 'remove', person);
  return person;
}

beforeAll(async () => {
  village = await server.foundVillage();
  const { owner, neighbour, nextDoor, ...outsiders } = await castOfPeople(village);
  people = { owner };
  group = await foundGroup(owner);
  const insiders = {};
  for (const name of ['removed', 'applicant', 'member', 'editor', 'admin']) {
    insiders[name] = await someone(name);
  }
  people = { ...outsiders, nextDoor, neighbour, ...insiders, owner };
  team = await formTeam(owner, group.id, [people.member]);
  forumPost = await publish(owner, { visibility: 'groupInternal', groupIds: [group.id] });
});

describe('the rules', () => {
  const inState = (state) => (db) =>
    db.collection('memberships').where('groupId', '==', group.id).where('state', '==', state).get();
  const membership = (db, name) => db.doc(`memberships/${group.id}:${people[name].id}`);
  const own = (db, path, person) => db.doc(`${path}${person?.id}`);

  const TABLE = {
    'read the portrait': [REGION, (db) => db.doc(`groups/${group.id}`).get()],
    'list the directory': [
      REGION,
      (db) => db.collection('groups').where('regionId', '==', village.regionId).get(),
    ],
    'read the forum': [MEMBERS, (db) => db.doc(`posts/${forumPost.id}`).get()],
    'read the chat': [MEMBERS, (db) => db.doc(`threads/group_${group.id}`).get()],
    'read a team’s chat': [['member'], (db) => db.doc(`threads/team_${team.id}`).get()],
    'list the members': [MEMBERS, inState('active')],
    'list the teams': [
      MEMBERS,
      (db) => db.collection('teams').where('groupId', '==', group.id).get(),
    ],
    'read a membership': [MEMBERS, (db) => membership(db, 'editor').get()],
    'list the requests': [ADMINS, inState('requested')],
    'list the removed': [ADMINS, inState('removed')],
    'read a request': [['applicant', ...ADMINS], (db) => membership(db, 'applicant').get()],
    'find that there is none': [['neighbour'], (db) => membership(db, 'neighbour').get()],
    'list the memberships of all groups': [[], (db) => db.collection('memberships').get()],
    'read the feed key': [[], (db) => db.doc(`feedKeys/group_${group.id}`).get()],
    'write the portrait': [[], (db) => db.doc(`groups/${group.id}`).update({ name: 'Mine' })],
    'delete the group': [[], (db) => db.doc(`groups/${group.id}`).delete()],
    'write a team': [[], (db) => db.doc(`teams/${team.id}`).update({ memberIds: [] })],
    'write their own membership': [
      [],
      (db, person) => own(db, `memberships/${group.id}:`, person).set({ role: 'owner' }),
    ],
    'give themselves a role': [
      [],
      (db, person) => own(db, 'users/', person).update({ 'groups.other.role': 'owner' }),
    ],
    'put a group on their profile': [
      [],
      (db, person) => own(db, 'profiles/', person).update({ groupIds: ['other'] }),
    ],
  };

  test.each(Object.entries(TABLE))('who may %s', async (_, [allowed, action]) => {
    expect(await whoMay(people, action)).toEqual(allowed);
  });
});

describe('the calls', () => {
  const newTeam = () => formTeam(people.owner, group.id, []);
  const postAs = (actor) => publish(actor, { authorGroupId: group.id });
  const newPost = () => postAs(people.owner);
  const onA = (standing, action, role) => [
    (actor, person) => change(actor, action, person, role),
    () => someone(standing),
  ];

  // Who may, the action, and how to make what it uses up. Closing comes last.
  const TABLE = {
    'write in the forum': [
      MEMBERS,
      (actor) => publish(actor, { visibility: 'groupInternal', groupIds: [group.id] }),
    ],
    'post as the group': [EDITORS, postAs],
    'edit its post': [EDITORS, (actor, post) => publish(actor, { ...post, body: 'New' }), newPost],
    'delete its post': [
      EDITORS,
      (actor, { id }) => actor.call(deletePost, { postId: id }),
      newPost,
    ],
    'rotate the feed key': [
      ADMINS,
      (actor) => actor.call(websiteLinks, { groupId: group.id, rotate: true }),
    ],
    'edit the portrait': [ADMINS, (actor) => actor.call(saveGroup, group)],
    'approve a request': [ADMINS, ...onA('applicant', 'approve')],
    'refuse a request': [ADMINS, ...onA('applicant', 'refuse')],
    'make an editor': [ADMINS, ...onA('member', 'setRole', 'editor')],
    'make an admin': [ADMINS, ...onA('member', 'setRole', 'admin')],
    'unmake an admin': [ADMINS, ...onA('admin', 'setRole', 'member')],
    'make an owner': [OWNER, ...onA('member', 'setRole', 'owner')],
    'unmake an owner': [OWNER, ...onA('owner', 'setRole', 'admin')],
    'make themselves an owner': [OWNER, (actor) => change(actor, 'setRole', actor, 'owner')],
    'remove a member': [ADMINS, ...onA('member', 'remove')],
    'remove an owner': [OWNER, ...onA('owner', 'remove')],
    'let someone back': [ADMINS, ...onA('removed', 'pardon')],
    'create a team': [ADMINS, (actor) => formTeam(actor, group.id, [])],
    'rename a team': [ADMINS, (actor) => actor.call(saveTeam, { ...team, name: randomUUID() })],
    'assign to a team': [
      ADMINS,
      (actor) => actor.call(saveTeam, { ...team, add: [people.editor.id] }),
    ],
    'delete a team': [ADMINS, (actor, { id }) => actor.call(deleteTeam, { teamId: id }), newTeam],
    join: [REGION.filter((name) => name !== 'removed'), (actor) => change(actor, 'join')],
    'close the group': [OWNER, (actor) => actor.call(closeGroup, { groupId: group.id })],
  };

  test.each(Object.entries(TABLE))('who may %s', async (_, [allowed, action, prepare]) => {
    const succeeded = [];
    let target = await prepare?.();
    for (const [name, actor] of Object.entries(people).filter(([, person]) => person)) {
      const outcome = await refusalOf(action(actor, target));
      if (outcome === 'not refused') {
        succeeded.push(name);
        target = await prepare?.();
      } else {
        expect(['forbidden', 'notFound', 'notVerified', 'removedFromGroup']).toContain(outcome);
      }
    }
    expect(succeeded).toEqual(allowed);
  });
});
