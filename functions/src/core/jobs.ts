import type { DocumentReference } from 'firebase-admin/firestore';
import { MINUTE } from '@/domain/durations';
import { collection } from './collections';
import { digest } from './secrets';
import type { Context } from './services';
import type { Transaction } from './transaction';

/** `jobs/{id}`: work that is too long or too unsure for a call. Deleted when it is done. */
export interface Job {
  kind: string;
  state: unknown;
  /** Not to be run before this time. A runner moves it ahead to keep others off. */
  dueAt: number;
  failures: number;
}

export const jobs = collection<Job>('jobs');

/** How long a runner may be silent before another takes its job over. */
export const LEASE = 2 * MINUTE;

export interface StepContext extends Context {
  tx: Transaction;
  jobId: string;
  /** For what a repeated step must not repeat, such as a push. It runs beside the next steps. */
  afterCommit(work: () => Promise<void>): void;
}

export interface JobKind<State> {
  /** Waiting jobs store it, so renaming it takes a migration. */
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
): DocumentReference<Job> {
  const ref = jobs().doc();
  tx.set(ref, { kind: kind.name, state, dueAt, failures: 0 });
  return ref;
}

/** Commits a job for a time to come. Scheduling the same job for the same time again adds none. */
export function scheduleOnce<State>(
  tx: Transaction,
  kind: JobKind<State>,
  state: NoInfer<State>,
  dueAt: number,
): void {
  const job = { kind: kind.name, state, dueAt, failures: 0 };
  tx.set(jobs().doc(digest(JSON.stringify(job))), job);
}
