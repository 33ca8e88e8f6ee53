import {
  FieldPath,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { chunksOf, MAX_ALTERNATIVES } from '@/domain/chunks';
import type { JobKind, StepContext } from './jobs';
import type { Transaction } from './transaction';

export const STEP_SIZE = 200;

export interface Page<Data> {
  docs: QueryDocumentSnapshot<Data>[];
  /** Null on the last page. */
  lastId: string | null;
}

/** One step's worth of a query on a collection, in the order of ids. */
export async function pageAfter<Data>(
  tx: Transaction,
  query: Query<Data>,
  afterId: string | undefined,
): Promise<Page<Data>> {
  const ordered = query.orderBy(FieldPath.documentId()).limit(STEP_SIZE);
  const docs = await tx.query(afterId ? ordered.startAfter(afterId) : ordered);
  return { docs, lastId: docs[STEP_SIZE - 1]?.id ?? null };
}

export async function countOf(query: Query<unknown>): Promise<number> {
  return (await query.count().get()).data().count;
}

/**
 * Those of the documents that the query finds, each in its place. Fetching bills every document,
 * even a missing one. This bills only those found, and at least one for each 30 asked.
 */
export async function findAmong<Data>(
  query: Query<Data>,
  refs: DocumentReference<Data>[],
): Promise<(Data | undefined)[]> {
  const answers = await Promise.all(
    chunksOf(refs, MAX_ALTERNATIVES).map((some) =>
      query.where(FieldPath.documentId(), 'in', some).get(),
    ),
  );
  const byPath = new Map(answers.flatMap(({ docs }) => docs).map((doc) => [doc.ref.path, doc]));
  return refs.map(({ path }) => byPath.get(path)?.data());
}

/** The first `count` results that are wanted, however many others lie between them. */
export async function firstMatching<Data>(
  query: Query<Data>,
  count: number,
  isWanted: (data: Data) => boolean | Promise<boolean>,
): Promise<Data[]> {
  const found: Data[] = [];
  let next: Query<Data> | undefined = query;
  for (let size = count; next && found.length < count; size *= 2) {
    const { docs }: { docs: QueryDocumentSnapshot<Data>[] } = await next.limit(size).get();
    const page = docs.map((doc) => doc.data());
    const wanted = await Promise.all(page.map(async (data) => isWanted(data)));
    found.push(...page.filter((_, index) => wanted[index]));
    next = docs.length === size ? query.startAfter(docs.at(-1)) : undefined;
  }
  return found.slice(0, count);
}

/** Deletes one step's worth of each query, and tells whether any has more. */
export async function deleteSome(tx: Transaction, queries: Query<unknown>[]): Promise<boolean> {
  const pages = await Promise.all(queries.map((query) => tx.query(query.limit(STEP_SIZE))));
  pages.flat().forEach(({ ref }) => tx.delete(ref));
  return pages.some((page) => page.length === STEP_SIZE);
}

interface PagedWork<State, Data> {
  name: string;
  over(state: State): Query<Data>;
  /** Runs after the page is read, so of two racing jobs the one with older data fails its commit. */
  visit(docs: QueryDocumentSnapshot<Data>[], state: State, context: StepContext): Promise<void>;
}

/** A job that goes through all results of a query, a page a step. */
export function pagedJob<State, Data>({
  name,
  over,
  visit,
}: PagedWork<State, Data>): JobKind<State & { afterId?: string }> {
  return {
    name,
    async step(state, context) {
      const { docs, lastId } = await pageAfter(context.tx, over(state), state.afterId);
      await visit(docs, state, context);
      return lastId ? { ...state, afterId: lastId } : null;
    },
  };
}
