/** The emulator has no admin API, so this stands in for it with the shapes of its reference. */
import { checkIndexes } from '@/admin/doctor/indexes';
import { fieldOverrides, indexes } from '@/firestore.indexes.json';

const deployed = {};
vi.mock('firebase-admin/firestore', () => ({
  v1: {
    FirestoreAdminClient: class {
      listIndexes = async () => [deployed.indexes];
      listFields = async () => [deployed.fields];
    },
  },
}));

const GROUPS = 'projects/tilia/databases/(default)/collectionGroups';
const check = () => checkIndexes({ projectId: 'tilia', isEmulated: false });
const field = (path) => deployed.fields.find(({ name }) => name === `${GROUPS}/${path}`);

beforeEach(() => {
  deployed.indexes = indexes.map(({ collectionGroup, queryScope, fields }, id) => ({
    name: `${GROUPS}/${collectionGroup}/indexes/${id}`,
    queryScope,
    fields: [...fields, { fieldPath: '__name__', order: 'ASCENDING' }],
    state: 'READY',
  }));
  deployed.fields = fieldOverrides.map(({ collectionGroup, fieldPath, ttl, indexes: ofField }) => ({
    name: `${GROUPS}/${collectionGroup}/fields/${fieldPath}`,
    ttlConfig: ttl ? { state: 'ACTIVE' } : null,
    indexConfig: {
      indexes: ofField.map(({ queryScope, ...mode }) => ({
        queryScope,
        fields: [{ fieldPath, ...mode }],
        state: 'READY',
      })),
    },
  }));
});

test('all that is declared and ready passes', async () => {
  expect(await check()).toMatchObject({ verdict: 'ok' });
});

test('a missing index, one being built and a broken expiry are each named', async () => {
  deployed.indexes = deployed.indexes.filter(({ name }) => !name.includes('/profiles/'));
  field('votes/fields/postId').indexConfig.indexes[1].state = 'CREATING';
  field('smsCodes/fields/expiresAt').ttlConfig.state = 'NEEDS_REPAIR';

  const { verdict, text } = await check();
  expect(verdict).toBe('FAULT');
  for (const name of [
    'profiles by searchPrefixes[] directoryOptOut',
    'all votes by postId',
    'the expiry of smsCodes',
  ]) {
    expect(text).toContain(name);
  }
});
