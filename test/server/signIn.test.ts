import { getFirestore } from 'firebase-admin/firestore';

import { HOUR, MINUTE } from '@/domain/durations';
import { requestCode, verifyCode } from '@/functions/src/accounts/signIn';
import { profiles, users } from '@/functions/src/core/collections';

import { read, readAll, refusalOf, server } from '../support/server';
import { newPhone } from '../support/village';

let village, phone, anna;

beforeEach(async () => {
  village = await server.foundVillage();
  phone = newPhone();
  anna = { firstName: 'Anna', lastName: 'Muster', postalCode: village.balsthal.postalCodes[0] };
});

const caller = { userId: null, address: '127.0.0.1' };
const request = (input, from = caller) =>
  requestCode.run(server.services, from, { phone, ...input });
const verify = (input) => verifyCode.run(server.services, caller, { phone, ...input });
const lastCode = () => server.sms.at(-1).message.match(/\d{6}/)[0];
const wrongCode = () => (lastCode() === '000000' ? '000001' : '000000');
const residents = () => readAll(users().where('regionId', '==', village.regionId));

async function signIn(details) {
  await request(details);
  return (await verify({ code: lastCode() })).account.user;
}

test('a proved number becomes a verified resident who follows the whole region', async () => {
  const user = await signIn({ ...anna, directoryOptOut: true });
  expect(await residents()).toEqual([user]);
  expect(user).toMatchObject({
    phoneVerified: true,
    role: 'resident',
    homeMunicipalityId: village.balsthal.id,
    selectedMunicipalityIds: [village.balsthal.id, village.matzendorf.id],
  });
  expect(await read(profiles().doc(user.id))).toMatchObject({ directoryOptOut: true });
});

test('an unknown postal code sends and creates nothing', async () => {
  expect(await refusalOf(request({ ...anna, postalCode: '9999' }))).toBe('postalCodeNotServed');
  expect(server.sms).toEqual([]);
  expect(await residents()).toEqual([]);
});

test('a postal code of several municipalities needs a choice among them', async () => {
  const shared = { ...anna, postalCode: village.shared };
  expect(await refusalOf(request(shared))).toBe('chooseMunicipality');
  expect(await refusalOf(request({ ...shared, municipalityId: 'x' }))).toBe('chooseMunicipality');
  const user = await signIn({ ...shared, municipalityId: village.matzendorf.id });
  expect(user.homeMunicipalityId).toBe(village.matzendorf.id);
});

test('every spelling of a number is one account with one retry counter', async () => {
  const spellings = ['079 000 00 01', '+41 79 000 00 01', '0041790000001', '+41 (0)79 000 00 01'];
  await request({ ...anna, phone: spellings[0] });
  const retries = [];
  for (phone of spellings) {
    await verify({ code: wrongCode() }).catch(({ details }) => retries.push(details.retriesLeft));
  }
  expect(retries).toEqual([4, 3, 2, 1]);

  for (phone of spellings) await signIn(anna);
  expect(await residents()).toHaveLength(1);
});

test('a name is stored composed and trimmed', async () => {
  const user = await signIn({ ...anna, lastName: '  Pru\u0308fling ' });
  expect(user.lastName).toBe('Pr\u00fcfling');
});

test.each([
  [{ firstName: '' }, 'required'],
  [{ firstName: '007' }, 'nameInvalid'],
  [{ phone: '062 386 76 76' }, 'phoneInvalid'],
  [{ phone: '079 12' }, 'phoneInvalid'],
  [{ phone: '+33 6 12 34 56 78' }, 'countryNotServed'],
])('%j is refused as %s', async (change, code) => {
  expect(await refusalOf(request({ ...anna, ...change }))).toBe(code);
});

test('signing in again needs only the number, and never changes a name or home', async () => {
  const user = await signIn(anna);
  expect(await signIn({})).toMatchObject(user);
  const other = { ...anna, firstName: 'ANNA', postalCode: village.matzendorf.postalCodes[0] };
  expect(await signIn(other)).toMatchObject(user);
});

test('only a proved code reveals that a number has no account, and it then signs up', async () => {
  expect(await request({})).toBeUndefined();
  for (let typo = 0; typo < 4; typo += 1) {
    expect(await refusalOf(verify({ code: wrongCode() }))).toBe('codeWrong');
  }
  expect(await refusalOf(verify({ code: lastCode() }))).toBe('notRegistered');

  server.time += 30 * MINUTE;
  await verify({ code: lastCode(), signUp: anna });
  expect(await residents()).toMatchObject([anna]);
  expect(server.sms).toHaveLength(1);
});

test('a proved code lasts an hour, however often it is used', async () => {
  await request({});
  for (const outcome of ['notRegistered', 'notRegistered', 'codeExpired']) {
    expect(await refusalOf(verify({ code: lastCode() }))).toBe(outcome);
    server.time += 30 * MINUTE;
  }
});

test('a pasted number may hold invisible marks', async () => {
  await request({ phone: '\u200e079 000\ufe0d 00 07' });
  expect(server.sms).toMatchObject([{ to: '+41790000007' }]);
});

describe('a code', () => {
  beforeEach(() => request({ ...anna, language: 'fr' }));

  test('arrives in the chosen language and is not stored', async () => {
    expect(server.sms).toEqual([{ to: phone, message: expect.stringContaining('votre code') }]);
    const stored = await readAll(getFirestore().collection('smsCodes'));
    expect(JSON.stringify(stored)).not.toContain(`"${lastCode()}"`);
  });

  test('works once, also when it is sent twice at once', async () => {
    const answers = await Promise.all([1, 2].map(() => refusalOf(verify({ code: lastCode() }))));
    expect(answers.sort()).toEqual(['codeExpired', 'not refused']);
  });

  test('expires after ten minutes', async () => {
    server.time += 10 * MINUTE;
    expect(await refusalOf(verify({ code: lastCode() }))).toBe('codeExpired');
  });

  test('allows five tries, also when they arrive at once', async () => {
    const guesses = Array.from({ length: 12 }, () => refusalOf(verify({ code: wrongCode() })));
    const judged = (await Promise.all(guesses)).filter((code) => code === 'codeWrong');
    expect(judged).toHaveLength(5);
    expect(await refusalOf(verify({ code: lastCode() }))).toBe('codeExpired');
  });
});

describe('sending', () => {
  const requestMany = (count, send) => Promise.allSettled(Array.from({ length: count }, send));

  test('is capped for a number by the hour and by the day', async () => {
    await requestMany(8, () => request({}));
    expect(server.sms).toHaveLength(6);
    server.time += HOUR;
    await requestMany(8, () => request({}));
    expect(server.sms).toHaveLength(10);
  });

  test('is capped for an address', async () => {
    server.services.smsPolicy.perAddressHourly = 2;
    await requestMany(4, () => request({ phone: newPhone() }, { ...caller, address: '127.0.0.2' }));
    expect(server.sms).toHaveLength(2);
  });

  test('is capped for the day', async () => {
    server.time += 48 * HOUR;
    server.services.smsPolicy.totalDaily = 3;
    await requestMany(5, () => request({ phone: newPhone() }));
    expect(server.sms).toHaveLength(3);
  });

  test('says so when the SMS service is missing or fails', async () => {
    server.services.sms = undefined;
    expect(await refusalOf(request(anna))).toBe('smsNotSetUp');
    server.services.sms = { send: () => Promise.reject(new Error('down')) };
    expect(await refusalOf(request(anna))).toBe('smsFailed');
  });
});
