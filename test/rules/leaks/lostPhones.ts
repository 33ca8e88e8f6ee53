/** A phone whose session has ended keeps its ID token, and must get nothing with it. */
import { endOtherSessions } from '@/functions/src/accounts/sessions';
import { registerPushToken } from '@/functions/src/notifications/pushTokens';
import { exportData } from '@/functions/src/privacy/exportData';
import { search } from '@/functions/src/search/search';
import { changeNumberTo, onAnotherDevice } from '../../support/accounts';
import { takePhoneOf } from '../../support/lists';
import { newPhone } from '../../support/village';
import { directViews } from './views';
import { wordsIn } from './world';

const register = (device, token) => device.call(registerPushToken, { token, platform: 'ios' });

/** The person goes on with a new phone. */
export async function losePhone(world, { person }) {
  world.lostPhone = { person, sessionId: person.sessionId, call: person.call };
  await register(person, 'lost');
  Object.assign(person, await onAnotherDevice(person));
  await register(person, 'new');
  await world.pick([
    () => person.call(endOtherSessions, {}),
    () => changeNumberTo(person, newPhone()),
  ])();
}

export async function whatLostPhoneGets(world, pushes) {
  const { person, sessionId, call } = world.lostPhone;
  takePhoneOf({ id: person.id, sessionId });
  // The subscription is a secret link, which its owner replaces in the settings.
  const reads = directViews(person, world)
    .filter(([name]) => name !== 'calendar subscription')
    .map(([, answer]) => answer);
  const calls = [call(search, { query: 'linden' }), call(exportData, {})];
  return wordsIn([
    await Promise.allSettled(calls),
    await Promise.all(reads),
    pushes.filter(({ devices }) => devices.some(({ token }) => token === 'lost')),
  ]);
}
