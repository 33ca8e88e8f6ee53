/** For the operator's command. No call grants or withdraws the role. */
import { audience, isModeratorsAudience } from '@/domain/accounts/audiences';
import { caseIdOf } from '@/domain/moderation/case';
import { refuseUnless } from '@/domain/refusal';
import { municipalities, users } from '../core/collections';
import { transact, type Transaction } from '../core/transaction';
import { cases } from './collections';

export function appointModerator(userId: string, municipalityId: string): Promise<void> {
  return setOffice(userId, municipalityId, true);
}

export function dismissModerator(userId: string, municipalityId: string): Promise<void> {
  return setOffice(userId, municipalityId, false);
}

function setOffice(userId: string, municipalityId: string, isHeld: boolean): Promise<void> {
  return transact(async (tx) => {
    const user = await tx.get(users().doc(userId));
    refuseUnless(user?.phoneVerified, 'notFound', 'userId');
    refuseUnless(await tx.get(municipalities().doc(municipalityId)), 'notFound', 'municipalityId');

    const office = audience.moderators(municipalityId);
    const others = user.audiences.filter((key) => key !== office);
    const audiences = isHeld ? [...others, office] : others;
    const role = audiences.some(isModeratorsAudience) ? 'moderator' : 'resident';
    tx.update(users().doc(userId), { audiences, role });
    if (isHeld) await unquoteOwnCase(tx, userId);
  });
}

/** They can read it from now on, and a quoted message would give its reporter away. */
async function unquoteOwnCase(tx: Transaction, userId: string): Promise<void> {
  const ref = cases().doc(caseIdOf({ targetType: 'user', targetId: userId }));
  if (await tx.get(ref)) tx.update(ref, { excerpt: '' });
}
