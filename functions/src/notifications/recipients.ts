import type { User } from '@/domain/accounts/user';

import { users } from '../core/collections';
import type { Transaction } from '../core/transaction';

/** All that a job keeps of a person. */
export type Recipient = Pick<User, 'id' | 'language'>;

export function recipientOf({ id, language }: Recipient): Recipient {
  return { id, language };
}

export async function readPeople(tx: Transaction, userIds: string[]): Promise<User[]> {
  const found = await tx.getAll(userIds.map((id) => users().doc(id)));
  return found.filter((user) => user !== undefined);
}
