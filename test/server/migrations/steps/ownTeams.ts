import { RELEASE_1_1 } from '../../../support/fixtures';

const { migrated } = RELEASE_1_1;

test('a user names the teams that they are in', () => {
  expect(migrated['users/ruedi'].teams).toEqual({
    festwirtschaft: { id: 'festwirtschaft', groupId: 'musikverein', name: 'Festwirtschaft' },
    vorstand: { id: 'vorstand', groupId: 'musikverein', name: 'Vorstand' },
  });
  expect(migrated['users/claudia'].teams).toBeUndefined();
});

test('only a clerk speaks for a municipality', () => {
  expect(migrated['users/sandra'].speaksFor).toEqual(['2422']);
  expect(migrated['users/ruedi'].speaksFor).toBeUndefined();
});
