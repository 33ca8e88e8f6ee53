import { DAY, MINUTE } from '@/domain/durations';
import { renewSession } from '@/functions/src/accounts/sessions';
import { verifyCode } from '@/functions/src/accounts/signIn';
import { users } from '@/functions/src/core/collections';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { changeNumberTo, proofOf, visitor } from '../support/accounts';
import { runAdmin } from '../support/admin';
import { read, refusalOf, server } from '../support/server';
import { newPhone, publish } from '../support/village';

const LOST = 'Your number now belongs to another account';

let village, owner, home, elsewhere, eva, right;

beforeEach(async () => {
  village = await server.foundVillage();
  owner = await village.resident('Zoé Müller-Roth');
  [home, elsewhere] = [village.balsthal.postalCodes[0], village.matzendorf.postalCodes[0]];
  eva = { firstName: 'Eva', lastName: 'Neu', postalCode: home };
  right = { lastName: 'müller roth', postalCode: home };
});

const enter = async (proof, reply = {}) =>
  (await visitor.call(verifyCode, { ...proof, ...reply })).account.user;
const idBehind = async (phone) => (await enter(await proofOf(phone))).id;
const failureOf = (call) => call.catch(({ code, details }) => ({ code, ...details }));

describe('signing up with a number that has an account', () => {
  test.each([
    ['ZOE', 'MULLER-ROTH'],
    ['zoe\u0301', 'Mueller Roth'],
  ])('enters it as %s %s, and changes neither name nor home', async (firstName, lastName) => {
    const proof = await proofOf(owner.phone, { firstName, lastName, postalCode: elsewhere });
    expect(await enter(proof)).toMatchObject({ id: owner.id, firstName: 'Zoé', postalCode: home });
  });

  test.each([
    ['Eva', 'Neu'],
    ['Eva', 'Müller-Roth'],
    ['Zoé', 'Müller'],
  ])('tells %s %s only that, and only after the right code', async (firstName, lastName) => {
    const before = await read(users().doc(owner.id));
    const proof = await proofOf(owner.phone, { firstName, lastName, postalCode: home });
    expect(await refusalOf(enter({ ...proof, code: 'wrong' }))).toBe('codeWrong');
    expect(await failureOf(enter(proof))).toEqual({ code: 'numberTaken' });
    expect(await read(users().doc(owner.id))).toEqual(before);
  });

  test('under another name closes the way in by number alone, until the owner answers', async () => {
    await refusalOf(enter(await proofOf(owner.phone, eva)));
    const proof = await proofOf(owner.phone);
    expect(await refusalOf(enter(proof))).toBe('answersNeeded');
    expect((await enter(proof, { answers: right })).id).toBe(owner.id);
    expect(await idBehind(owner.phone)).toBe(owner.id);
  });
});

describe('a fresh account that takes the number over', () => {
  let fresh;
  const takeOver = async () => enter(await proofOf(owner.phone, eva), { takeOver: true });
  beforeEach(async () => void (fresh = await takeOver()));

  test('is the only one that the number opens, also after the old one is deleted', async () => {
    expect(fresh).toMatchObject({ ...eva, phone: owner.phone });
    expect(fresh.id).not.toBe(owner.id);
    expect(await idBehind(owner.phone)).toBe(fresh.id);
    await owner.call(deleteAccount, {});
    await server.runJobs();
    expect(await idBehind(owner.phone)).toBe(fresh.id);
  });

  test('leaves the old one on its phone, which is told and can give a new number', async () => {
    expect(await server.pushesTo(owner)).toEqual([LOST]);
    expect(JSON.stringify(server.pushes)).not.toContain('Eva');
    expect((await read(users().doc(owner.id))).phone).toBeNull();
    await publish(owner);

    const phone = newPhone();
    await changeNumberTo(owner, phone);
    expect([await idBehind(phone), await idBehind(owner.phone)]).toEqual([owner.id, fresh.id]);
  });

  test('cannot be made again and again', async () => {
    await takeOver();
    expect(await refusalOf(takeOver())).toBe('numberMovedTooOften');
  });

  test('loses it again if the operator gives it back', async () => {
    await runAdmin('account', 'set-number', owner.id, owner.phone, '--yes');
    expect(await idBehind(owner.phone)).toBe(owner.id);
    expect((await read(users().doc(fresh.id))).phone).toBeNull();
  });
});

test('a resident whose new number has an account can take it over', async () => {
  const beat = await village.resident('Beat');
  await changeNumberTo(beat, owner.phone, { takeOver: true });
  expect(await idBehind(owner.phone)).toBe(beat.id);
  expect(await refusalOf(idBehind(beat.phone))).toBe('notRegistered');
  expect(await server.pushesTo(owner)).toEqual([LOST]);
});

test('one’s current number is no new number', async () => {
  expect(await refusalOf(changeNumberTo(owner, owner.phone))).toBe('sameNumber');
});

test('an account whose app was opened in the last 90 days asks nothing', async () => {
  server.time += 89 * DAY;
  await owner.call(renewSession, {});
  server.time += 89 * DAY;
  expect(await idBehind(owner.phone)).toBe(owner.id);
});

describe('an account that has been idle for 90 days', () => {
  beforeEach(() => void (server.time += 90 * DAY));

  test('asks for last name and postal code, and leaves time to answer', async () => {
    const proof = await proofOf(owner.phone);
    const answer = (change) => enter(proof, { answers: { ...right, ...change } });
    expect(await failureOf(enter(proof))).toEqual({ code: 'answersNeeded' });
    server.time += 30 * MINUTE;
    expect([
      await failureOf(answer({ lastName: 'Meier' })),
      await failureOf(answer({ postalCode: elsewhere })),
    ]).toEqual([4, 3].map((retriesLeft) => ({ code: 'answersWrong', retriesLeft })));
    expect((await answer({})).id).toBe(owner.id);
    expect(await idBehind(owner.phone)).toBe(owner.id);
  });

  test('takes the details of a sign-up as the answers', async () => {
    const signUp = async (postalCode) =>
      enter(await proofOf(owner.phone, { firstName: 'Zoé', lastName: 'Müller-Roth', postalCode }));
    expect(await refusalOf(signUp(elsewhere))).toBe('numberTaken');
    expect((await signUp(home)).id).toBe(owner.id);
  });

  test('allows five tries, also at once or with a new code, and then needs the operator', async () => {
    const proof = await proofOf(owner.phone);
    const guess = () => refusalOf(enter(proof, { answers: { ...right, lastName: 'Meier' } }));
    const outcomes = await Promise.all(Array.from({ length: 5 }, guess));
    expect(outcomes.sort()).toEqual(['answersUsedUp', ...Array(4).fill('answersWrong')]);
    const late = enter(await proofOf(owner.phone), { answers: right });
    expect(await refusalOf(late)).toBe('answersUsedUp');

    await runAdmin('account', 'set-number', owner.phone, owner.phone, '--yes');
    expect(await idBehind(owner.phone)).toBe(owner.id);
  });
});
