import { FieldPath, type Query } from 'firebase-admin/firestore';
import type { Page } from '../core/paging';

/** More terms than these hardly narrow a query further. */
export const TERMS_A_QUERY = 6;

/** Firestore merges its automatic indexes for this, but only in the order of ids. */
export function withTerms<Data>(query: Query<Data>, field: string, terms: string[]): Query<Data> {
  return terms
    .slice(0, TERMS_A_QUERY)
    .reduce((narrowed, term) => narrowed.where(new FieldPath(field, term), '==', true), query);
}

/** The next results of several queries together, each once, with up to `size` reads for each. */
export async function readPage<Data>(
  queries: Query<Data>[],
  size: number,
  afterId?: string | null,
): Promise<Page<Data>> {
  const pages = await Promise.all(
    queries.map(async (query) => {
      const ordered = query.orderBy(FieldPath.documentId()).limit(size);
      return (await (afterId ? ordered.startAfter(afterId) : ordered).get()).docs;
    }),
  );
  // Past the end of a full page, its query may have results that were not read.
  const [lastId = null] = pages.flatMap((page) => page[size - 1]?.id ?? []).sort();
  const distinct = new Map(pages.flat().map((doc) => [doc.id, doc]));
  const docs = [...distinct.values()].filter(({ id }) => !lastId || id <= lastId);
  return { docs: docs.sort((one, other) => (one.id < other.id ? -1 : 1)), lastId };
}
