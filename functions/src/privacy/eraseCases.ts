import { FORMER_MEMBER } from '@/domain/byline';
import { caseLink } from '@/domain/moderation/case';
import type { Target } from '@/domain/moderation/report';
import { comments, notifications, posts } from '../core/collections';
import { deleteSome } from '../core/paging';
import type { Transaction } from '../core/transaction';
import { cases, logOf, reportsIn } from '../moderation/collections';
import type { Stage } from './stage';

/**
 * Reports on the person hold copies of their words, and reasons that may spell their name. A post
 * or comment that stays keeps its case, without those reasons, so that it can still be decided.
 */
export const eraseCases: Stage = async ({ userId }, { tx }) => {
  const [next] = await tx.query(cases().where('authorUserId', '==', userId).limit(1));
  if (!next) return false;
  await ((await targetStays(tx, next.data())) ? anonymise : remove)(tx, next.id);
  return true;
};

async function targetStays(tx: Transaction, { targetType, targetId }: Target): Promise<boolean> {
  if (targetType === 'post') return (await tx.get(posts().doc(targetId))) !== undefined;
  return targetType === 'comment' && (await tx.get(comments().doc(targetId))) !== undefined;
}

async function anonymise(tx: Transaction, caseId: string): Promise<void> {
  const [filed, steps] = await Promise.all([tx.query(reportsIn(caseId)), tx.query(logOf(caseId))]);
  filed.forEach(({ ref }) => tx.update(ref, { reason: '' }));
  steps.forEach(({ ref }) => tx.update(ref, { text: '' }));
  tx.update(cases().doc(caseId), FORMER_MEMBER);
}

async function remove(tx: Transaction, caseId: string): Promise<void> {
  const leadingThere = notifications.all().where('link', '==', caseLink(caseId));
  const hasMore = await deleteSome(tx, [reportsIn(caseId), logOf(caseId), leadingThere]);
  if (!hasMore) tx.delete(cases().doc(caseId));
}
