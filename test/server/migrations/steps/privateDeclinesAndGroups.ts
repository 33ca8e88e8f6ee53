import { getFirestore } from 'firebase-admin/firestore';
import { migrate } from '@/functions/src/migrations/migrate';
import { RELEASE_1_1 } from '../../../support/fixtures';
import { read, server } from '../../../support/server';

const { stored, migrated } = RELEASE_1_1;

test('a profile no longer lists groups', () => {
  const { groupIds, ...rest } = stored['profiles/ruedi'];
  expect(groupIds).toContain('musikverein');
  expect(migrated['profiles/ruedi']).toMatchObject(rest);
  expect(migrated['profiles/ruedi']).not.toHaveProperty('groupIds');
});

test('a helper’s answer no longer says that they declined', async () => {
  const ref = getFirestore().doc(Object.keys(stored).find((path) => stored[path].helps));
  await ref.update({ state: 'declined' });
  await getFirestore().doc('migrations/progress').delete();
  await migrate({ now: server.services.now, report() {} });
  expect(await read(ref)).toMatchObject({ state: null, helps: true });
});
