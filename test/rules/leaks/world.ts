import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { seedRegion } from '@/dev/demo/region';
import { signUp } from '@/dev/demo/resident';
import { calendarLink } from '@/functions/src/calendars/subscription';
import { users } from '@/functions/src/core/collections';
import { appointModerator } from '@/functions/src/moderation/moderators';
import { websiteLinks } from '@/functions/src/website/websiteFeed';

import { admit, foundGroup } from '../../support/groups';
import { server } from '../../support/server';
import { newPhone } from '../../support/village';

const NAMES = ['Anna', 'Beat', 'Cleo', 'Dino', 'Elsa', 'Fritz', 'Gina'];
const GROUP_NAMES = ['Choir', 'Gym', 'Brigade'];

async function foundRegion(size) {
  const regionId = `r${randomUUID().slice(0, 8)}`;
  const places = Array.from({ length: size }, (_, index) => {
    const id = `${regionId}${index}`;
    return { id, regionId, name: `Place ${index}`, postalCodes: [id] };
  });
  await seedRegion(regionId, places);
  return places;
}

async function settle(firstName, home) {
  const details = { firstName, lastName: 'Muster', postalCode: home.postalCodes[0] };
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
  return { id, name, joinMode, home: owner.home, links, messages: [], ...standing };
}

/** Two random regions with people and groups: on the server, and as plain facts beside it. */
export async function foundWorld(draw) {
  const pick = (choices) => choices[draw(fc.nat, { max: 9999 }) % choices.length];
  const places = [...(await foundRegion(pick([3, 4]))), ...(await foundRegion(pick([1, 2])))];
  const people = await Promise.all(NAMES.map((name) => settle(name, pick(places))));
  const world = { pick, places, people, groups: [], posts: [], enquiries: [], wordCount: 0 };
  for (const name of GROUP_NAMES) world.groups.push(await foundClub(name, world));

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
