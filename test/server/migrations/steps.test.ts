/** Runs the tests in steps/, one file for each step, on fixtures that are migrated once. */
import { getFirestore } from 'firebase-admin/firestore';
import { migrate } from '@/functions/src/migrations/migrate';
import { STEPS } from '@/functions/src/migrations/steps';
import { readDatabase, RELEASE_1_0, RELEASE_1_1, RELEASE_2_0 } from '../../support/fixtures';
import { server } from '../../support/server';

beforeAll(RELEASE_1_0.restore);
beforeEach(RELEASE_1_1.restore);

describe.each(STEPS)('$name', async ({ name }) => {
  await import(`./steps/${name}.ts`);
});

test.each([RELEASE_1_1, RELEASE_1_0, RELEASE_2_0])(
  'no step changes the data of $release a second time',
  async ({ restore, stored, migrated }) => {
    await restore();
    const progress = getFirestore().doc('migrations/progress');
    await (stored[progress.path] ? progress.set(stored[progress.path]) : progress.delete());
    await migrate({ now: server.services.now, report() {} });
    expect(await readDatabase()).toEqual(migrated);
  },
);
