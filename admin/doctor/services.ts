/** Checks of what only the running server can try: its rights, and the operator's adapters. */
import { phoneNumberRef } from '@/functions/src/people/phoneNumbers';
import { NoAnswer, type Deployment } from './deployment';
import { fault, ok, skipped, type Finding } from './finding';

/** For a failure on the server. A function that does not answer has a line of its own. */
const faultWith =
  (remedy: string) =>
  (error: Error): Finding => {
    if (error instanceof NoAnswer) throw error;
    return fault(`failed with "${error.message}".`, remedy);
  };

export function checkTokens(deployment: Deployment): Promise<Finding> {
  return deployment
    .ask('verifyCode', 'signToken')
    .then(
      () =>
        deployment.project.isEmulated ? skipped('the emulator signs none.') : ok('can be signed.'),
      faultWith(
        "Give the functions' account roles/iam.serviceAccountTokenCreator: see docs/deploy.md.",
      ),
    );
}

export async function checkDigestKey(deployment: Deployment): Promise<Finding> {
  return (await deployment.ask('api', 'hasDigestKey'))
    ? ok('is set.')
    : fault(
        'is missing, so signing up and reporting fail.',
        'Set the secret, and keep it among the `secrets` in functions/src/index.ts.',
      );
}

export async function checkAddress(deployment: Deployment): Promise<Finding> {
  const address = await deployment.ask('requestCode', 'address');
  if (address)
    return ok(`the server sees ${address}. The caps on SMS need that to be your public address.`);
  return deployment.project.isEmulated
    ? skipped('the emulator passes none on.')
    : fault(
        'the server sees none, so all callers share one cap on SMS.',
        'Remove any proxy before the functions.',
      );
}

export async function checkSms(deployment: Deployment, phone?: string): Promise<Finding> {
  if (!(await deployment.ask('requestCode', 'adapters')).sms) {
    return fault(
      'there is no adapter, so nobody can sign in.',
      'Hand one in, in functions/src/index.ts.',
    );
  }
  if (!phone) return skipped('there is an adapter. Add --phone to send one.');
  return deployment
    .ask('requestCode', 'sendSms', phone)
    .then(
      () => ok(`sent to ${phone}. See that it arrives.`),
      faultWith('Check the adapter and its `smsSecrets`.'),
    );
}

export async function checkPush(deployment: Deployment, phone?: string): Promise<Finding> {
  if (!(await deployment.ask('api', 'adapters')).push) {
    return skipped('there is no adapter, so notifications reach only the list in the app.');
  }
  if (!phone) return skipped('there is an adapter. Add --phone to send one.');
  const userId = (await phoneNumberRef(phone).get()).data()?.userId;
  if (!userId) return skipped(`${phone} has no account. Sign up with it first.`);
  return deployment
    .ask('api', 'sendPush', userId)
    .then(
      ({ deviceCount }) =>
        deviceCount > 0
          ? ok(`sent to the devices of ${phone}. See that it arrives, and opens the notifications.`)
          : skipped(
              `the adapter ran, but ${phone} has no working device. Allow notifications in the app.`,
            ),
      faultWith('Check the adapter and its `secrets`.'),
    );
}

export async function checkMedia(deployment: Deployment): Promise<Finding> {
  return (await deployment.ask('api', 'adapters')).media
    ? skipped('there is an adapter. Only phones upload, so try it with the contract tests.')
    : skipped('there is no adapter, so the server accepts no pictures.');
}
