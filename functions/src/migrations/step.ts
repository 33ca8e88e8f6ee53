import type { DocumentReference } from 'firebase-admin/firestore';
import type { Transaction } from '../core/transaction';

export interface MigrationContext {
  tx: Transaction;
  /** The document that is being migrated. */
  ref: DocumentReference;
  now: number;
}

/** One change of stored shapes. It must leave a document alone that has the new shape already. */
export interface MigrationStep {
  /** A database records the step as done under this name, so it never changes. */
  name: string;
  /**
   * What to do with each document, by the name of its collection under any parent. Each function
   * declares the old shape that it reads.
   */
  collections: Record<string, (stored: never, context: MigrationContext) => void | Promise<void>>;
  /** How many documents go into one commit. Lower it if each causes many writes. */
  pageSize?: number;
}
