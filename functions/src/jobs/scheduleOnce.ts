import { digest } from '../core/secrets';
import type { Transaction } from '../core/transaction';
import { jobs, type JobKind } from './job';

/** Commits a job for a time to come. Asking for the same job at the same time again adds none. */
export function scheduleOnce<State>(
  tx: Transaction,
  kind: JobKind<State>,
  state: NoInfer<State>,
  dueAt: number,
): void {
  const job = { kind: kind.name, state, dueAt, failures: 0 };
  tx.set(jobs().doc(digest(JSON.stringify(job))), job);
}
