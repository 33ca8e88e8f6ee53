import { DAY, HOUR } from '@/domain/durations';
import { requestCode, verifyCode } from '@/functions/src/accounts/signIn';
import { DEFAULT_SMS_POLICY } from '@/functions/src/core/services';
import { visitor } from '../support/accounts';
import { refusalOf, server } from '../support/server';
import { newPhone } from '../support/village';

let residents;
let days = 0;

beforeAll(async () => {
  const village = await server.foundVillage();
  residents = await Promise.all(['Anna', 'Beat'].map((name) => village.resident(name)));
});
// Each test starts with fresh counters.
beforeEach(() => void (server.time += (days += 3) * DAY));

const request = (address, phone = newPhone()) =>
  requestCode.run(server.services, { userId: null, address }, { phone });
const setPolicy = (caps) => Object.assign(server.services.smsPolicy, caps);

test.each([
  ['2001:db8:1:2::1', '2001:0DB8:0001:0002:ffff:0:0:9', 'tooOften'],
  ['2001:db8::1', '2001:db8::5:0:0:1', 'tooOften'],
  ['192.0.2.1', '::ffff:192.0.2.1', 'tooOften'],
  ['2001:db8:1:2::1', '2001:db8:1:3::1', 'not refused'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 'not refused'],
])('once %s has used its codes up, %s is %s', async (first, second, outcome) => {
  setPolicy({ perAddressHourly: 1 });
  await request(first);
  expect(await refusalOf(request(second))).toBe(outcome);
});

test('an address is capped for the day too', async () => {
  setPolicy({ perAddressHourly: 2, perAddressDaily: 3 });
  for (let hour = 0; hour < 3; hour += 1) {
    await Promise.allSettled([request('192.0.2.1'), request('192.0.2.1')]);
    server.time += HOUR;
  }
  expect(server.sms).toHaveLength(3);
});

test('by default a village hall gets its codes, and one address leaves most for the others', async () => {
  setPolicy(DEFAULT_SMS_POLICY);
  for (let person = 0; person < 150; person += 1) await request('192.0.2.1');
  expect(server.sms).toHaveLength(150);
  expect(DEFAULT_SMS_POLICY.perAddressDaily).toBeLessThan(DEFAULT_SMS_POLICY.totalDaily / 4);
});

test('the day’s last codes go to existing accounts, and nothing tells which those are', async () => {
  setPolicy({ totalDaily: 4 });
  await Promise.all([1, 2, 3].map((host) => request(`192.0.2.${host}`)));
  server.sms = [];

  async function whatAStrangerSees(phone) {
    const answer = await request('192.0.2.9', phone);
    const guess = await visitor.call(verifyCode, { phone, code: 'wrong' }).catch((error) => error);
    return { answer, code: guess.code, ...guess.details };
  }
  const numbers = [newPhone(), ...residents.map(({ phone }) => phone)];
  expect(await Promise.all(numbers.map(whatAStrangerSees))).toEqual(
    Array(3).fill({ answer: { isRationed: true }, code: 'codeWrong', retriesLeft: 4 }),
  );

  expect(server.sms).toHaveLength(1);
  const [{ to: phone, message }] = server.sms;
  const { account } = await visitor.call(verifyCode, { phone, code: message.slice(0, 6) });
  expect(account.user.phone).toBe(phone);
});
