import { dequal } from 'dequal';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import { isMemberAudience } from '@/domain/accounts/audiences';
import { collection, groups, regions } from './collections';
import { newSecret } from './secrets';

/** `pageCache/{scope}`: what was last served of one group, municipality or audience. */
export interface PageCache {
  /** By file name, gzipped. */
  pages?: Record<string, { body: Buffer; validUntil: number }>;
  /** New with each emptying. */
  revision?: string;
}

export const pageCache = collection<PageCache>('pageCache');

export const groupScope = (groupId: string): string => `group_${groupId}`;
export const weekScope = (municipalityId: string): string => `week_${municipalityId}`;
export const datesScope = (audience: string): string => `dates_${audience}`;

/** For each collection that pages and calendars show: the scopes in which a document appears. */
const SHOWN_IN: Record<string, (data: DocumentData) => string[]> = {
  groups: ({ id }) => [groupScope(id)],
  posts: ({ onWebsite, authorGroupId, municipalityId, event, audiences = [] }) => [
    ...(onWebsite ? [groupScope(authorGroupId), weekScope(municipalityId)] : []),
    ...(event ? audiences.filter(isMemberAudience).map(datesScope) : []),
  ],
  wasteZones: ({ municipalityId }) => [weekScope(municipalityId)],
};

export interface Write {
  ref: DocumentReference<unknown>;
  /** Absent where the transaction wrote without reading. */
  before?: DocumentSnapshot<unknown>;
  /** Absent for a deletion. */
  fields?: DocumentData;
  /** The document is known not to exist yet. */
  isNew: boolean;
}

/** Votes, answers, thanks and comments come in bursts, and no page or search result shows their counts. */
const COUNTS = /Count$|^touches$|^sendIds$/;

export function changesMoreThanCounts({ before, fields }: Write): boolean {
  const withoutCounts = (data: object): unknown =>
    JSON.parse(JSON.stringify(data, (name, value) => (COUNTS.test(name) ? undefined : value)));
  const stored = before?.data() ?? {};
  return !fields || !dequal(withoutCounts(stored), withoutCounts({ ...stored, ...fields }));
}

async function scopesOutdatedBy(write: Write): Promise<string[]> {
  const { ref, before, fields, isNew } = write;
  const shownIn = SHOWN_IN[ref.parent.path];
  if (!shownIn || !changesMoreThanCounts(write)) return [];
  const snapshot = isNew ? undefined : (before ?? (await ref.get()));
  const stored = snapshot?.data() as DocumentData | undefined;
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
