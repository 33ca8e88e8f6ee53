import { RELEASE_1_1 } from '../../../support/fixtures';

const inboxesOf = (name) =>
  RELEASE_1_1.migrated[`users/${name}`].audiences.filter((key) => key.startsWith('editors:'));

test('owners and editors read their group’s inbox, and members do not', () => {
  expect(inboxesOf('claudia')).toEqual(['editors:hofladen', 'editors:imker']);
  expect(inboxesOf('luc')).toEqual(['editors:musikverein']);
  expect(inboxesOf('heidi')).toEqual([]);
});
