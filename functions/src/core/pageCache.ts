import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import { collection, groups, regions } from './collections';
import { newSecret } from './secrets';

/** `pageCache/{scope}`: the public pages that show one group or municipality, as they were last served. */
export interface PageCache {
  /** By file name, gzipped. */
  pages?: Record<string, { body: Buffer; validUntil: number }>;
  /** New with each emptying. */
  revision?: string;
}

export const pageCache = collection<PageCache>('pageCache');

export const groupScope = (groupId: string): string => `group_${groupId}`;
export const weekScope = (municipalityId: string): string => `week_${municipalityId}`;

/** For each collection that public pages show: the scopes in which a document appears. */
const SHOWN_IN: Record<string, (data: DocumentData) => string[]> = {
  groups: ({ id }) => [groupScope(id)],
  posts: ({ onWebsite, authorGroupId, municipalityId }) =>
    onWebsite ? [groupScope(authorGroupId), weekScope(municipalityId)] : [],
  wasteZones: ({ municipalityId }) => [weekScope(municipalityId)],
};

/** These change often, and no page shows them. A change to any other field counts. */
const UNSHOWN_FIELDS = ['touches', 'memberCount', 'ownerCount', 'commentCount', 'thanksCount'];

export interface Write {
  ref: DocumentReference<unknown>;
  /** Absent where the transaction wrote without reading. */
  before?: DocumentSnapshot<unknown>;
  /** Absent for a deletion. */
  fields?: DocumentData;
}

async function scopesOutdatedBy({ ref, before, fields }: Write): Promise<string[]> {
  const shownIn = SHOWN_IN[ref.parent.path];
  const isUnshown = fields && Object.keys(fields).every((name) => UNSHOWN_FIELDS.includes(name));
  if (!shownIn || isUnshown) return [];
  const stored = (before ?? (await ref.get())).data() as DocumentData | undefined;
  const scopes = [stored ?? [], fields ? { ...stored, ...fields } : []].flat().flatMap(shownIn);
  const closesGroup = ref.parent.id === groups().id && stored && !fields;
  return closesGroup ? [...scopes, ...(await weeksOfRegion(stored.regionId))] : scopes;
}

/** A group may have written to any municipality of its region. */
async function weeksOfRegion(regionId: string): Promise<string[]> {
  return (await regions().doc(regionId).get()).data()?.municipalityIds.map(weekScope) ?? [];
}

/** Every transaction ends with this, so that no writer can leave an outdated page behind. */
export async function emptyOutdatedCaches(writes: Write[], batch: WriteBatch): Promise<void> {
  const scopes = await Promise.all(writes.map(scopesOutdatedBy));
  for (const scope of new Set(scopes.flat())) {
    batch.set(pageCache().doc(scope), { revision: newSecret() });
  }
}
