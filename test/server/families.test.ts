import { answerForMember, rollCall } from '@/functions/src/attendance/rollCall';
import { ownAnswers, posts, users } from '@/functions/src/core/collections';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { attendance } from '@/functions/src/events/attendance';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { saveTeam } from '@/functions/src/groups/teams';
import { listEnrolments, removeDependant, saveDependant } from '@/functions/src/people/dependants';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { exportData } from '@/functions/src/privacy/exportData';
import { addChild, foundBand, statesAt } from '../support/band';
import { answer, publishEvent, signUpsOf } from '../support/events';
import { admit, formTeam } from '../support/groups';
import { read, readAll, refusalOf, server } from '../support/server';

let ruedi, nina, beat, groupId, asBand, post;

beforeEach(async () => {
  ({ ruedi, nina, beat, groupId, asBand } = await foundBand(
    (await server.foundVillage()).resident,
  ));
  post = await publishEvent(ruedi, { maxParticipants: 3, maxExtraGuests: 2 }, asBand);
});

const accept = async (person, party) =>
  (await person.call(answerEvent, { postId: post.id, going: true, ...party })).state;
const taken = () =>
  server.runJobs().then(async () => (await read(posts().doc(post.id))).event.acceptedCount);
const WITH_LEA = { dependantIds: ['lea'] };

test('a party takes its places whole, and a freed place goes to the earliest that fits', async () => {
  expect(await accept(ruedi, { extraGuests: 2 })).toBe('accepted');
  expect([await accept(nina, WITH_LEA), await accept(beat)]).toEqual(['waitlisted', 'waitlisted']);

  await accept(ruedi, { extraGuests: 1 });
  expect(await statesAt(post, ruedi)).toEqual({
    Ruedi: 'accepted',
    Beat: 'accepted',
    Nina: 'waitlisted',
    Lea: 'waitlisted',
  });
  await answer(ruedi, post, false);
  expect(await server.pushesTo(nina)).toContain('A place is free: you are going');
  expect(await taken()).toBe(3);
});

test('an impossible party is refused, and keeps the places that it has', async () => {
  await accept(nina, WITH_LEA);
  await accept(beat);
  const refusals = [
    { extraGuests: 1 },
    { extraGuests: 3 },
    { withSelf: false, dependantIds: [] },
    { dependantIds: ['tim'] },
  ];
  expect(await Promise.all(refusals.map((party) => refusalOf(accept(nina, party))))).toEqual([
    'noRoomForMore',
    'tooManyGuests',
    'chooseWhoComes',
    'notFound',
  ]);
  expect([await accept(nina), await taken()]).toEqual(['accepted', 3]);

  await answer(nina, post, false);
  expect(await refusalOf(accept(nina, { ...WITH_LEA, extraGuests: 2 }))).toBe('partyTooLarge');
});

test('a parent can send a child alone, and no document of the event names it', async () => {
  await accept(nina, { ...WITH_LEA, withSelf: false });
  expect(await statesAt(post, ruedi)).toMatchObject({ Nina: 'declined', Lea: 'accepted' });
  expect(await taken()).toBe(1);
  const forReaders = [
    await read(posts().doc(post.id)),
    await readAll(attendance().where('postId', '==', post.id)),
  ];
  expect(JSON.stringify(forReaders)).not.toMatch(/"lea"/i);
});

test.each([
  ['is taken off the list', () => nina.call(removeDependant, { id: 'lea' }), 1],
  ['has a parent who leaves', () => nina.call(changeMembership, { groupId, action: 'leave' }), 0],
  ['has a parent who deletes her account', () => nina.call(deleteAccount, {}), 0],
])('a child who %s gives up its place, and is listed nowhere', async (_, act, placesLeftTaken) => {
  await accept(nina, WITH_LEA);
  await act();
  expect(await taken()).toBe(placesLeftTaken);
  expect(await ruedi.call(listEnrolments, { groupId })).toEqual({ enrolments: [] });
  const stored = [
    await signUpsOf(post),
    await read(ownAnswers().doc(nina.id)),
    await statesAt(post, ruedi),
  ];
  expect(JSON.stringify(stored)).not.toMatch(/"lea"/i);
});

test('only admins list the enrolled, and a team takes a child only along with its parent', async () => {
  const [juniors, board] = [
    await formTeam(ruedi, groupId, [nina]),
    await formTeam(ruedi, groupId, [ruedi]),
  ];
  await addChild(nina, 'Lea', [], [juniors.id, board.id]);
  expect(await ruedi.call(listEnrolments, { groupId })).toEqual({
    enrolments: [{ id: nina.id, dependants: [{ firstName: 'Lea', teamIds: [juniors.id] }] }],
  });
  expect(await refusalOf(beat.call(listEnrolments, { groupId }))).toBe('forbidden');
  expect(await refusalOf(beat.call(rollCall, { postId: post.id }))).toBe('forbidden');
});

test('a parent who comes back to a team or group does not bring the child unasked', async () => {
  const { id } = await formTeam(ruedi, groupId, [nina]);
  await addChild(nina, 'Lea', [], [id]);
  const lea = async () => (await read(users().doc(nina.id))).dependants[0];
  for (const change of ['drop', 'add'])
    await ruedi.call(saveTeam, { id, groupId, [change]: [nina.id] });
  expect(await lea()).toMatchObject({ groupIds: [groupId], teamIds: [] });

  await addChild(nina, 'Lea', [], [id]);
  await nina.call(changeMembership, { groupId, action: 'leave' });
  await admit(ruedi, groupId, nina);
  expect(await lea()).toMatchObject({ groupIds: [], teamIds: [] });
});

test('a member who puts an event into the forum learns only of children who come', async () => {
  post = await publishEvent(
    beat,
    { everyoneComes: true },
    { visibility: 'groupInternal', groupIds: [groupId] },
  );
  expect(await statesAt(post, beat)).not.toHaveProperty('Lea');
  const forNina = { postId: post.id, userId: nina.id, going: true, ...WITH_LEA };
  expect(await refusalOf(beat.call(answerForMember, forNina))).toBe('notAMember');
  await accept(nina, WITH_LEA);
  expect(await statesAt(post, beat)).toMatchObject({ Lea: 'accepted' });
});

test('the list is in the export, and holds twelve different names at most', async () => {
  await accept(nina, WITH_LEA);
  expect(await nina.call(exportData, {})).toMatchObject({
    account: [{ dependants: [{ id: 'lea', firstName: 'Lea' }] }],
    answers: [{ postId: post.id, party: WITH_LEA }],
  });
  const twin = { id: 'twin', firstName: ' léa ', groupIds: [], teamIds: [] };
  expect(await refusalOf(nina.call(saveDependant, twin))).toBe('dependantNameTaken');
  const dependants = [...'ABCDEFGHIJKL'].map((id) => ({ ...twin, id, firstName: id }));
  await users().doc(nina.id).update({ dependants });
  expect(await refusalOf(addChild(nina, 'Tim'))).toBe('tooManyDependants');
});
