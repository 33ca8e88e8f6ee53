import { search } from '@/functions/src/search/search';
import { RELEASE_1_1 } from '../../../support/fixtures';
import { server } from '../../../support/server';

const ask = (query) => search.run(server.services, { userId: 'anna', address: '' }, { query });

test('old posts, groups and people are found by parts of their words', async () => {
  expect((await ask('velos')).posts.map(({ id }) => id)).toContain('bicycle');
  expect((await ask('verein')).groups.map(({ id }) => id)).toContain('musikverein');
  expect((await ask('heidi')).people).toMatchObject([{ id: 'heidi' }]);
});

test('no entry of the old kind is left', () => {
  expect(Object.values(RELEASE_1_1.migrated).filter(({ prefixes }) => prefixes)).toEqual([]);
});
