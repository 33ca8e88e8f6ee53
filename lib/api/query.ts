import type { OrderByDirection, WhereFilterOp } from 'firebase/firestore';

export type Filter = [field: string, operator: WhereFilterOp, value: unknown];

/** Firestore's name for a document's id, as a field to order by. */
export const ID_FIELD = '__name__';

/** A query as plain data, which needs no SDK until it is asked. */
export interface QueryDescription {
  collection: string;
  filters?: Filter[];
  /** A document must also pass all the filters of one of these. */
  anyOf?: Filter[][];
  order?: [field: string, direction?: OrderByDirection][];
  startAfter?: unknown[];
  endAt?: unknown[];
  limit?: number;
}
