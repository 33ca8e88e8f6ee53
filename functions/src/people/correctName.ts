import { profileName } from '@/domain/accounts/profile';
import type { User } from '@/domain/accounts/user';
import { profiles, users } from '../core/collections';
import { enqueue } from '../core/jobs';
import { transact } from '../core/transaction';
import { restampBylines } from './restampBylines';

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
