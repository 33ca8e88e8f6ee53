import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Byline } from '@/domain/accounts/user';

import { collection } from '../core/collections';
import type { Transaction } from '../core/transaction';

/** A kind of document that carries copies of people's names and photos. */
export interface Stamps<Data> {
  naming(userId: string): Query<Data>;
  restamp(tx: Transaction, doc: QueryDocumentSnapshot<Data>, userId: string, byline: Byline): void;
}

export function bylinesIn(
  collectionName: string,
  stampOf = (byline: Byline): Partial<Byline> => byline,
): Stamps<Byline> {
  return {
    naming: (userId) => collection<Byline>(collectionName)().where('authorUserId', '==', userId),
    restamp: (tx, { ref }, _, byline) => tx.update(ref, stampOf(byline)),
  };
}
