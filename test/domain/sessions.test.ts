import { isRenewalDue } from '@/domain/accounts/sessions';
import { DAY, MINUTE } from '@/domain/durations';

const session = { activeAt: 0 };

test.each([
  ['a person’s only device', { own: session }, 7 * DAY],
  ['one of several', { own: session, other: session }, DAY],
  [
    'a browser that does not stay signed in',
    { own: { ...session, isTemporary: true } },
    15 * MINUTE,
  ],
])('the session of %s is renewed in time', (_, sessions, period) => {
  const account = { user: { sessions }, sessionId: 'own' };
  expect([isRenewalDue(account, period - 1), isRenewalDue(account, period)]).toEqual([false, true]);
});
