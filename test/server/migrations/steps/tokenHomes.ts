import { RELEASE_1_1 } from '../../../support/fixtures';

test('each push token names the municipality of its owner', () => {
  const { migrated } = RELEASE_1_1;
  const tokens = Object.keys(migrated).filter((path) => path.startsWith('pushTokens/'));
  expect(tokens).not.toEqual([]);
  for (const { userId, municipalityId } of tokens.map((path) => migrated[path])) {
    expect(municipalityId).toBe(migrated[`users/${userId}`].homeMunicipalityId);
  }
});
