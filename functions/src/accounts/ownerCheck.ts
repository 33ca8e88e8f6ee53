/** Providers give a number that was given up to someone else, so a right code proves no ownership. */
import { IDLE_AFTER, OWNER_TRIES, type OwnerAnswers } from '@/domain/accounts/signIn';
import { fullName, type User } from '@/domain/accounts/user';
import { Refusal } from '@/domain/refusal';
import { sortKey } from '@/domain/words';
import type { Transaction } from '../core/transaction';
import { phoneNumberRef } from '../people/phoneNumbers';
import type { Newcomer } from './newResident';
import type { Holder } from './numbers';

/** What the person with the code says about themselves. The answers count before a sign-up. */
interface Claim {
  answers: OwnerAnswers | null | undefined;
  newcomer: Newcomer | null;
}

/** Null if the person may enter the holder's account. A wrong try is counted through `tx`. */
export function checkOwner(
  tx: Transaction,
  { phone, user, wrongTries = 0 }: Holder,
  claim: Claim,
  now: number,
): Refusal | null {
  // After a sign-up under another name, "I already have an account" must not be a way in either.
  const isInDoubt = wrongTries > 0 || now - user.activeAt >= IDLE_AFTER;
  if (!claim.answers && !claim.newcomer) return isInDoubt ? new Refusal('answersNeeded') : null;

  const isOwner = wrongTries < OWNER_TRIES && fits(claim, user, isInDoubt);
  // Also written for the owner, so that tries which arrive at once take turns.
  tx.update(phoneNumberRef(phone), { wrongTries: isOwner ? 0 : wrongTries + 1 });
  if (isOwner) return null;
  if (!claim.answers) return new Refusal('numberTaken');
  const retriesLeft = OWNER_TRIES - wrongTries - 1;
  return retriesLeft > 0
    ? new Refusal('answersWrong', { retriesLeft })
    : new Refusal('answersUsedUp');
}

function fits({ answers, newcomer }: Claim, user: User, isInDoubt: boolean): boolean {
  const areRight = ({ lastName, postalCode }: OwnerAnswers): boolean =>
    isSameName(lastName, user.lastName) && postalCode === user.postalCode;
  if (answers) return areRight(answers);
  if (!newcomer || !isSameName(fullName(newcomer), fullName(user))) return false;
  return !isInDoubt || areRight(newcomer);
}

/** Case, accents and hyphens aside. Müller is also Mueller. */
function isSameName(one: string, other: string): boolean {
  const letters = (name: string): string => sortKey(name).replace(/ |(?<=[aou])e/g, '');
  return letters(one) === letters(other);
}
