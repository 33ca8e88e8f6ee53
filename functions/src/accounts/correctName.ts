import type { User } from '@/domain/accounts/user';
import { profileName } from '@/domain/people/profile';

import { profiles, users } from '../core/collections';
import { transact } from '../core/transaction';
import { enqueue } from '../jobs/job';
import { restampBylines } from './bylines';

/** For the operator's command. No call changes a name. */
export function correctName(
  userId: string,
  name: Pick<User, 'firstName' | 'lastName'>,
): Promise<void> {
  return transact(async (tx) => {
    tx.update(users().doc(userId), name);
    tx.update(profiles().doc(userId), profileName(name));
    enqueue(tx, restampBylines, { userId });
  });
}
