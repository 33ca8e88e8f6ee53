import type { User } from '@/domain/accounts/user';
import type { Change } from '../cases/cases';
import { users } from '../core/collections';
import { formerNumbers } from './collections';
import { digestOfNumber } from './digests';
import { carryOverSuspension, DIGEST_PURPOSE, isExpired, storeHistory } from './formerNumbers';
import { reassignCasesOf } from './moderators';

/** Suspends a person or lifts that, also after they have deleted the account or left its number. */
export async function setSuspended(
  userId: string,
  suspended: boolean,
  change: Change,
): Promise<void> {
  const { tx, now } = change;
  const [user, numbersLeft] = await Promise.all([
    tx.get(users().doc(userId)),
    tx.query(formerNumbers().where('reportedIds', 'array-contains', userId)),
  ]);
  if (user?.phoneVerified) setAccountSuspended(user, suspended, change);
  if (!suspended && user?.phone) await clearOwnNumber(userId, user.phone, change);

  for (const doc of numbersLeft.filter((one) => !isExpired(one.data(), now))) {
    const { holderId, ...history } = doc.data();
    const heir = holderId ? await tx.get(users().doc(holderId)) : undefined;
    if (!heir?.phoneVerified) {
      storeHistory(doc.ref, { ...history, isSuspended: suspended }, null, change);
    } else if (suspended && !heir.suspended) {
      setAccountSuspended(heir, true, change);
      await carryOverSuspension(heir, change);
    }
  }
}

function setAccountSuspended(user: User, suspended: boolean, { tx }: Change): void {
  tx.update(users().doc(user.id), { suspended });
  reassignCasesOf(tx, user);
}

async function clearOwnNumber(userId: string, phone: string, change: Change): Promise<void> {
  const digest = await digestOfNumber(phone, DIGEST_PURPOSE, change.services);
  const ref = formerNumbers().doc(digest);
  const former = await change.tx.get(ref);
  if (former?.isSuspended) storeHistory(ref, { ...former, isSuspended: false }, userId, change);
}
