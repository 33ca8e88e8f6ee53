import { RELEASE_1_1 } from '../../../support/fixtures';

const { migrated } = RELEASE_1_1;
const jobsFor = (postId) =>
  Object.entries(migrated)
    .filter(([path, { state }]) => path.startsWith('jobs/') && state?.postId === postId)
    .map(([, { kind }]) => kind);

test('a settled request stays listed for a day, and only a private item is asked about', () => {
  expect(migrated['posts/anhaenger']).toMatchObject({
    listedFor: 'everyone',
    settledAt: expect.any(Number),
  });
  expect(jobsFor('anhaenger')).toEqual(['leaveLists']);
  expect(jobsFor('bicycle')).toEqual(['askIfStillThere']);
  expect(jobsFor('honey')).toEqual([]);
});
