import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { seedRegion } from '@/dev/demo/region';
import { signUp } from '@/dev/demo/resident';
import { calendarLink } from '@/functions/src/calendars/subscription';
import { users } from '@/functions/src/core/collections';
import { invitation } from '@/functions/src/groups/invitations';
import { appointModerator } from '@/functions/src/moderation/moderators';
import { websiteLinks } from '@/functions/src/website/websiteFeed';

import { admit, formTeam, foundGroup } from '../../support/groups';
import { server } from '../../support/server';
import { newPhone, NOT_SERVED } from '../../support/village';

const NAMES = ['Anna', 'Beat', 'Cleo', 'Dino', 'Elsa', 'Fritz', 'Gina'];
const GUEST_NAMES = ['Hugo', 'Ida'];
const GROUP_NAMES = ['Choir', 'Gym', 'Brigade'];

const OUTSIDE = { regionId: 'none', postalCodes: [NOT_SERVED] };

async function foundRegion(size) {
  const regionId = `r${randomUUID().slice(0, 8)}`;
  const places = Array.from({ length: size }, (_, index) => {
    const id = `${regionId}${index}`;
    return { id, regionId, name: `Place ${index}`, postalCodes: [id] };
  });
  await seedRegion(regionId, places);
  return places;
}

async function settle(firstName, home, invitation?) {
  const details = { firstName, lastName: 'Muster', postalCode: home.postalCodes[0], invitation };
  const person = await signUp(server.services, { ...details, phone: newPhone() });
  await users().doc(person.id).update({ wantsLocalPosts: true });
  const { url: calendarUrl } = await person.call(calendarLink, {});
  return { ...person, home, calendarUrl, turnedOff: new Set(), isGone: false };
}

async function foundClub(name, { people, pick }) {
  const owner = pick(people);
  const joinMode = pick(['open', 'request']);
  const { id } = await foundGroup(owner, { name, joinMode });
  const locals = people.filter(({ home }) => home.regionId === owner.home.regionId);
  const editors = new Set([owner, pick(locals)]);
  const members = new Set([...editors, pick(locals)]);
  for (const person of [...members].slice(1)) {
    await admit(owner, id, person, editors.has(person) ? 'editor' : 'member');
  }
  const links = await owner.call(websiteLinks, { groupId: id });
  const standing = { owner, editors, members, asking: new Set(), removed: new Set() };
  const { code } = await owner.call(invitation, { groupId: id });
  const inTeam = new Set([pick([...members]), pick([...members])]);
  const team = { ...(await formTeam(owner, id, [...inTeam])), members: inTeam };
  return { id, name, joinMode, code, team, home: owner.home, links, messages: [], ...standing };
}

/** A guest's `host` is the place of the group that invited them. */
async function inviteGuest(name, { groups, pick }) {
  const group = pick(groups);
  const guest = { ...(await settle(name, OUTSIDE, group.code)), host: group.home };
  const role = pick(['member', 'editor']);
  await admit(group.owner, group.id, guest, role);
  group.members.add(guest);
  if (role === 'editor') group.editors.add(guest);
  return guest;
}

/** Two random regions with people and groups: on the server, and as plain facts beside it. */
export async function foundWorld(draw) {
  const pick = (choices) => choices[draw(fc.nat, { max: 9999 }) % choices.length];
  const places = [...(await foundRegion(pick([3, 4]))), ...(await foundRegion(pick([1, 2])))];
  const people = await Promise.all(NAMES.map((name) => settle(name, pick(places))));
  const world = { pick, places, people, groups: [], posts: [], enquiries: [], wordCount: 0 };
  for (const name of GROUP_NAMES) world.groups.push(await foundClub(name, world));
  for (const name of GUEST_NAMES) people.push(await inviteGuest(name, world));

  const moderator = await settle('Mona', places[0]);
  for (const place of places) await appointModerator(moderator.id, place.id);
  return { ...world, moderator };
}

/** Every text is a word of its own, so that it is recognised in whatever answer it turns up. */
export function newWord(world) {
  world.wordCount += 1;
  return `linden${world.wordCount}x`;
}

export const wordsIn = (answer) => [...new Set(JSON.stringify(answer).match(/linden\d+x/g))].sort();
