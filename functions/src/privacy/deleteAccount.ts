import type { DocumentReference } from 'firebase-admin/firestore';
import { DAY } from '@/domain/durations';
import { deleteAccountCall } from '@/domain/privacy/calls';
import { smsCodeRef } from '../accounts/smsCodes';
import { residentCall } from '../core/callable';
import { profiles, users } from '../core/collections';
import { enqueue } from '../core/jobs';
import type { ServerServices } from '../core/services';
import { transact } from '../core/transaction';
import { releaseNumber } from '../moderation/formerNumbers';
import { reassignCasesOf } from '../moderation/moderators';
import { numberOf } from '../people/phoneNumbers';
import { eraseAccount } from './eraseAccount';

/** Ends the account's access and frees its number in one commit. Jobs erase the rest. */
export function closeAccount(
  userId: string,
  withPostsAndComments: boolean,
  now: number,
  services?: ServerServices,
): Promise<void> {
  return transact(async (tx) => {
    const [user, profile, numbers] = await Promise.all([
      tx.get(users().doc(userId)),
      tx.get(profiles().doc(userId)),
      tx.query(numberOf(userId)),
    ]);
    if (!user || !profile) return;
    const closed = { id: userId, phoneVerified: false, audiences: [], groups: {}, deletedAt: now };
    tx.set(users().doc(userId) as DocumentReference, closed);
    tx.delete(profiles().doc(userId));
    reassignCasesOf(tx, user);
    for (const number of numbers) {
      await releaseNumber(number.data(), { tx, now, services });
      tx.delete(number.ref);
      tx.delete(smsCodeRef(number.data().phone));
    }

    const erasure = { userId, withPostsAndComments, photoUrl: profile.photoUrl, stage: null };
    enqueue(tx, eraseAccount, { ...erasure, isLastSweep: false });
    // A second sweep catches writes that were in flight, such as an answer or a notification.
    enqueue(tx, eraseAccount, { ...erasure, isLastSweep: true }, now + DAY);
  });
}

export const deleteAccount = residentCall(
  deleteAccountCall,
  ({ withPostsAndComments }, { user, now, services }) =>
    closeAccount(user.id, withPostsAndComments ?? false, now, services),
  { whileSuspended: true },
);
