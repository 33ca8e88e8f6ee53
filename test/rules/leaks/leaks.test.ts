import fc from 'fast-check';
import { HOUR } from '@/domain/durations';
import { dayOf } from '@/domain/time/days';
import { notifications } from '@/functions/src/core/collections';
import { exportData } from '@/functions/src/privacy/exportData';
import { groupIdsOn } from '../../support/groups';
import { takePhoneOf } from '../../support/lists';
import { readAll, server } from '../../support/server';
import { bringChildren, childrenViews } from './children';
import {
  askMembers,
  dismissAuthor,
  enquire,
  HAPPENINGS,
  letHappen,
  moderate,
  write,
  writeToTeam,
} from './happenings';
import { losePhone, whatLostPhoneGets } from './lostPhones';
import { directViews, listViews, publicViews, websiteViews } from './views';
import { isMember, isOnWebsiteOf, mayOpen, readsEnquiry, showsOnProfile } from './whoMaySee';
import { foundWorld, wordsIn } from './world';

const WORLDS = Number(process.env.TILIA_WORLDS ?? 2);
const FIRST_POSTS = 10;
const FIRST_ENQUIRIES = 4;
const FIRST_TEAM_POSTS = 3;
const LATER_HAPPENINGS = 60;

async function expectExactly({ name: whose }, views) {
  const answers = await Promise.all(views.map(([, answer]) => answer));
  const byName = (wordsAt) =>
    Object.fromEntries(views.map(([name], index) => [`${whose}: ${name}`, wordsAt(index)]));
  expect(byName((at) => wordsIn(answers[at]))).toEqual(byName((at) => wordsIn(views[at][2])));
}

function expectNothingForbidden(person, { posts, groups, enquiries }, answer) {
  const allowed = [
    person.child?.word,
    ...posts
      .filter((post) => mayOpen(person, post) || (post.author === person && !post.asGroup))
      .map(({ word }) => word),
    ...posts
      .flatMap(({ comments }) => comments.filter((one) => one.person === person))
      .map(({ body }) => body),
    ...groups.filter((group) => isMember(person, group)).flatMap(({ messages }) => messages),
    ...enquiries.filter((one) => readsEnquiry(person, one)).flatMap(({ messages }) => messages),
  ];
  const forbidden = wordsIn(answer).filter((word) => !allowed.includes(word));
  expect({ [person.name]: forbidden }).toEqual({ [person.name]: [] });
}

/** Returns the pushes. Each is held against the world as it stood when it was sent. */
async function liveThrough(world, history) {
  const all = [];
  for (const happening of history) {
    await letHappen(world, happening);
    for (const push of server.pushes.splice(0)) {
      const recipient = [...world.people, world.moderator].find(({ id }) => id === push.to);
      expectNothingForbidden(recipient, world, push);
      all.push(push);
    }
  }
  return all;
}

async function checkWebsite(group, world) {
  const views = () => [...websiteViews(group, world), ...publicViews(world)];
  await expectExactly(group, views());
  // Chance alone seldom hides one of the few posts that are on a website.
  const post = world.posts.find((one) => isOnWebsiteOf(group, one));
  if (post) await letHappen(world, () => moderate(world, { post }));
  await expectExactly(group, views());
}

async function checkProfiles(reader, { people, groups }) {
  const expected = (person) =>
    groups
      .filter((group) => showsOnProfile(reader, person, group))
      .map(({ id }) => id)
      .sort();
  for (const person of people) expect(await groupIdsOn(person, reader)).toEqual(expected(person));
}

async function expectNoLeaks(draw) {
  // At night some notices are listed long before they are pushed.
  server.time = dayOf(Date.now(), 1) + 12 * HOUR;
  const world = await foundWorld(draw);
  const pushes = await liveThrough(world, [
    ...Array(FIRST_POSTS).fill(write),
    ...Array(FIRST_TEAM_POSTS).fill(writeToTeam),
    ...Array(FIRST_ENQUIRIES).fill(enquire),
    askMembers,
    askMembers,
    dismissAuthor,
    losePhone,
    ...Array.from({ length: LATER_HAPPENINGS }, () => world.pick(HAPPENINGS)),
    bringChildren,
  ]);
  expect(wordsIn(pushes)).not.toEqual([]);

  expect(await whatLostPhoneGets(world, pushes)).toEqual([]);

  for (const group of world.groups) await checkWebsite(group, world);
  for (const person of world.people) {
    takePhoneOf(person);
    await expectExactly(person, directViews(person, world));
    if (person.isGone) continue;
    await expectExactly(person, await listViews(person, world));
    await expectExactly(person, childrenViews(person, world));
    await checkProfiles(person, world);

    const pushed = wordsIn(pushes.filter(({ to }) => to === person.id));
    const listed = wordsIn(await readAll(notifications.of(person.id)));
    expect(pushed).toEqual(expect.arrayContaining(listed));
    const exported = await person.call(exportData, {});
    expectNothingForbidden(person, world, { ...exported, notifications: [] });
  }
}

test.each(Array.from({ length: WORLDS }, (_, index) => index + 1))(
  'in random world %i, everyone sees what is meant for them and nothing else',
  (seed) =>
    fc.assert(fc.asyncProperty(fc.gen(), expectNoLeaks), {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: true,
    }),
  180_000,
);
