import { migrate, pendingSteps } from '@/functions/src/migrations/migrate';
import { runAdmin } from '../../support/admin';
import { changedPaths, readDatabase, RELEASE_1_0, resetDatabaseTo } from '../../support/fixtures';
import { server } from '../../support/server';

const UP_TO_DATE = 'The data is up to date, at version 2.';

beforeEach(() => resetDatabaseTo(RELEASE_1_0.stored));

const countVisit = ({ visits = 0 }, { tx, ref }) => tx.update(ref, { visits: visits + 1 });
const counting = (name) => ({
  name,
  pageSize: 3,
  collections: { notifications: countVisit, users: countVisit },
});
const run = (steps, report = () => {}) => migrate({ now: Date.now, report }, steps);

async function visitCounts() {
  const visited = Object.entries(await readDatabase()).filter(([path]) =>
    /^users\/\w+(\/notifications\/.+)?$/.test(path),
  );
  return [...new Set(visited.map(([, { visits }]) => visits))];
}

test('a dry run lists what is due and writes nothing', async () => {
  const printed = await runAdmin('migrate', '--dry-run');
  expect(printed).toContain('erasureStagesByName: 4 jobs to check');
  expect(printed).not.toContain(UP_TO_DATE);
  expect(changedPaths()).toEqual([]);
});

test('the command shows its progress, and a second run has nothing to do', async () => {
  expect(await runAdmin('migrate')).toContain('erasureStagesByName: 4 jobs checked');
  expect(await runAdmin('migrate')).toBe(UP_TO_DATE);
});

test('other commands refuse to work on old data', async () => {
  const rename = runAdmin('account', 'rename', '079 000 00 02', 'Beat', 'Neu');
  await expect(rename).rejects.toThrow('npm run admin -- migrate');
  expect(changedPaths()).toEqual([]);
});

test('a database that starts empty is current', async () => {
  await resetDatabaseTo({});
  await expect(runAdmin('account', 'export', '079 000 00 02')).rejects.toThrow('No account');
  await server.foundVillage();
  expect(await pendingSteps()).toEqual([]);
});

test('interrupted after every page, it still visits each document once', async () => {
  const steps = [counting('first')];
  const interrupt = vi.fn(() => {
    throw new Error('Interrupted');
  });
  while ((await pendingSteps(steps)).length > 0) await run(steps, interrupt).catch(() => {});
  expect(interrupt).toHaveBeenCalledTimes(4);
  expect(await visitCounts()).toEqual([1]);
});

test('two runs at once visit each document once, and a step added later runs alone', async () => {
  const steps = [counting('first'), counting('second')];
  await Promise.all([run(steps), run(steps)]);
  expect(await visitCounts()).toEqual([2]);
  await run([...steps, counting('later')]);
  expect(await visitCounts()).toEqual([3]);
});
