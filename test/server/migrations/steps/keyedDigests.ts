import { signUp } from '@/dev/demo/resident';
import { users } from '@/functions/src/core/collections';
import { reports } from '@/functions/src/moderation/collections';
import { digestOfNumber } from '@/functions/src/moderation/digests';
import { phoneNumberRef } from '@/functions/src/people/phoneNumbers';
import { RELEASE_1_1 } from '../../../support/fixtures';
import { read, server } from '../../../support/server';

test('a suspended number stays suspended, and a reporter is still known by their number', async () => {
  const paths = Object.keys(RELEASE_1_1.migrated);
  expect(paths.filter((path) => /^(serverKeys|suspendedNumbers)\//.test(path))).toEqual([]);
  await server.runJobs();

  // Kurt's number, as if he had deleted his account before the upgrade.
  const phone = '+41790001022';
  await phoneNumberRef(phone).delete();
  const afresh = await signUp(server.services, {
    firstName: 'Kuno',
    lastName: 'Neu',
    postalCode: '4710',
    phone,
  });
  expect((await read(users().doc(afresh.id))).suspended).toBe(true);

  const { reporterKey } = await read(reports().doc('demo-2'));
  expect(reporterKey).toBe(
    await digestOfNumber(RELEASE_1_1.migrated['users/luc'].phone, 'post_rendite', server.services),
  );
});
