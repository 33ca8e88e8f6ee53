import type { Transaction } from '../core/transaction';

/** Who changes an event, when, and in which commit. */
export interface Cause {
  tx: Transaction;
  /** Null when the server acts by itself. */
  actorId: string | null;
  now: number;
}
