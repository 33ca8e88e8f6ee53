import { acting } from '@/dev/demo/resident';
import { changeNumber } from '@/functions/src/accounts/changeNumber';
import { requestCode, verifyCode } from '@/functions/src/accounts/signIn';
import { server } from './server';

export const visitor = acting({ id: null }, server.services);

/** Asks for a code, and returns what proves the number. */
export async function proofOf(phone, signUp = {}) {
  await visitor.call(requestCode, { phone, ...signUp });
  return { phone, code: server.sms.at(-1).message.slice(0, 6) };
}

/** The person as one more device of theirs, which has signed in with a code. */
export async function onAnotherDevice(person, device = 'Tablet') {
  const { account } = await visitor.call(verifyCode, { ...(await proofOf(person.phone)), device });
  return acting({ ...person, sessionId: account.sessionId }, server.services);
}

export async function changeNumberTo(person, phone, options = {}) {
  await person.call(changeNumber, { ...(await proofOf(phone)), ...options });
}
