import { RELEASE_1_1 } from '../../../support/fixtures';

const { stored, migrated } = RELEASE_1_1;

test.each([
  ['erika', 0, null],
  ['fritz', 2, 'comments'],
  ['gina', 5, 'ownDocuments'],
  ['hans', 8, 'responses'],
  ['ida', 10, 'pictures'],
  ['jakob', 11, 'pictures'],
])('the erasure of %s, at stage %d, goes on at %s', (userId, index, name) => {
  const path = `jobs/erase-${userId}-1`;
  expect(stored[path].state.stage).toBe(index);
  expect(migrated[path].state).toMatchObject({ ...stored[path].state, stage: name });
});
