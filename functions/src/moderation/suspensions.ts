import { fullName, type User } from '@/domain/accounts/user';
import { users } from '../core/collections';
import { logStep, readOrOpenCase, storeCase, type Change } from './cases';
import { suspendedNumbers } from './collections';
import { notifyAuthor } from './notices';
import { pseudonymOfNumber, pseudonymOfUser } from './pseudonyms';
import type { Finding } from './targets';

const PURPOSE = 'suspension';

export async function setSuspended(
  userId: string,
  suspended: boolean,
  { tx, now }: Change,
): Promise<void> {
  const user = await tx.get(users().doc(userId));
  const pseudonym = await pseudonymOfUser(userId, PURPOSE);
  if (!user || !pseudonym) return;
  tx.update(users().doc(userId), { suspended });
  if (suspended) tx.set(suspendedNumbers().doc(pseudonym), { since: now });
  else tx.delete(suspendedNumbers().doc(pseudonym));
}

/**
 * Tells whether a new account's number is suspended. If so, the account gets a case of its own, so
 * that its owner can object and a moderator can lift the suspension.
 */
export async function inheritSuspension(
  user: Pick<User, 'id' | 'firstName' | 'lastName' | 'regionId' | 'homeMunicipalityId'>,
  phone: string,
  change: Change,
): Promise<boolean> {
  const pseudonym = await pseudonymOfNumber(phone, PURPOSE);
  if (!(await change.tx.get(suspendedNumbers().doc(pseudonym)))) return false;

  const finding: Finding = {
    author: { authorUserId: user.id, authorName: fullName(user), authorPhotoUrl: null },
    place: { regionId: user.regionId, municipalityId: user.homeMunicipalityId },
    evidence: { kind: 'profile', title: '', body: '', imageUrls: [] },
  };
  const opened = await readOrOpenCase({ targetType: 'user', targetId: user.id }, finding, change);
  storeCase({ ...opened, state: 'hidden', hiddenBy: 'moderator' }, change);
  logStep(opened.id, { step: 'carriedOver' }, change);
  notifyAuthor(opened, { outcome: 'hidden' }, change);
  return true;
}
