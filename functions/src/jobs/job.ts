import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Context } from '../core/callable';
import { collection } from '../core/collections';
import type { Transaction } from '../core/transaction';

/** `jobs/{id}`: work that is too long or too unsure for a call. Deleted when it is done. */
export interface Job {
  kind: string;
  state: unknown;
  /** Not to be run before this time. A runner moves it ahead to keep others off. */
  dueAt: number;
  failures: number;
}

export const jobs = collection<Job>('jobs');

export interface StepContext extends Context {
  tx: Transaction;
  jobId: string;
}

export interface JobKind<State> {
  name: string;
  /**
   * Does a bounded piece, and returns where to go on, or null when done. Its writes commit
   * together with that state, so each piece happens once however often the job is interrupted.
   */
  step(state: State, context: StepContext): Promise<State | null>;
}

/** Commits the job with its cause. It starts at once, or within a minute of `dueAt`. */
export function enqueue<State>(
  tx: Transaction,
  kind: JobKind<State>,
  state: NoInfer<State>,
  dueAt = 0,
): void {
  tx.set(jobs().doc(), { kind: kind.name, state, dueAt, failures: 0 });
}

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

/** Deletes one step's worth of each query, and tells whether any has more. */
export async function deleteSome(tx: Transaction, queries: Query<unknown>[]): Promise<boolean> {
  const pages = await Promise.all(queries.map((query) => tx.query(query.limit(STEP_SIZE))));
  pages.flat().forEach(({ ref }) => tx.delete(ref));
  return pages.some((page) => page.length === STEP_SIZE);
}
