/** Compares firestore.indexes.json with what Firestore's admin API says is ready. */
import { v1 } from 'firebase-admin/firestore';
import { fieldOverrides, indexes } from '@/firestore.indexes.json';
import type { Project } from '../connect';
import { fault, listed, ok, skipped, type Finding } from './finding';

interface Index {
  queryScope?: unknown;
  fields?: { fieldPath?: string | null; order?: unknown; arrayConfig?: unknown }[] | null;
}

/** Firestore adds the document's name to the fields of an index. */
function describe(collection: string, { queryScope, fields }: Index): string {
  const named = (fields ?? [])
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(
      ({ fieldPath, order, arrayConfig }) =>
        `${order === 'DESCENDING' ? '-' : ''}${fieldPath}${arrayConfig ? '[]' : ''}`,
    );
  return `${queryScope === 'COLLECTION_GROUP' ? 'all ' : ''}${collection} by ${named.join(' ')}`;
}

function declared(): string[] {
  return [
    ...indexes.map((index) => describe(index.collectionGroup, index)),
    ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, ttl, indexes: ofField }) => [
      `the override of ${collectionGroup}.${fieldPath}`,
      ...(ttl ? [`the expiry of ${collectionGroup}`] : []),
      ...ofField.map((index) =>
        describe(collectionGroup, { ...index, fields: [{ ...index, fieldPath }] }),
      ),
    ]),
  ];
}

/** A resource is named `…/collectionGroups/<collection>/<indexes or fields>/<id>`. */
function partsOf(name?: string | null): { collection: string; id: string } {
  const [collection = '', , id = ''] = name?.split('/').slice(-3) ?? [];
  return { collection, id };
}

const isReady = ({ state }: { state?: unknown }): boolean => state === 'READY';

async function readyIn(projectId: string): Promise<string[]> {
  const client = new v1.FirestoreAdminClient({ projectId });
  const parent = `projects/${projectId}/databases/(default)/collectionGroups/-`;
  const [[composite], [fields]] = await Promise.all([
    client.listIndexes({ parent }),
    client.listFields({ parent, filter: 'indexConfig.usesAncestorConfig=false OR ttlConfig:*' }),
  ]);
  return [
    ...composite.filter(isReady).map((index) => describe(partsOf(index.name).collection, index)),
    ...fields.flatMap(({ name, indexConfig, ttlConfig }) => {
      const { collection, id } = partsOf(name);
      return [
        `the override of ${collection}.${id}`,
        ...(ttlConfig?.state === 'ACTIVE' ? [`the expiry of ${collection}`] : []),
        ...(indexConfig?.indexes ?? []).filter(isReady).map((index) => describe(collection, index)),
      ];
    }),
  ];
}

export async function checkIndexes({ projectId, isEmulated }: Project): Promise<Finding> {
  if (isEmulated) return skipped('the emulator has neither.');
  const ready = await readyIn(projectId);
  const missing = declared().filter((name) => !ready.includes(name));
  return missing.length > 0
    ? fault(
        `not ready: ${listed(missing)}.`,
        'Run `firebase deploy --only firestore:indexes`, and wait until they are built.',
      )
    : ok('are in place.');
}
