import { FieldValue, type Query } from 'firebase-admin/firestore';
import { FORMER_MEMBER } from '@/domain/byline';
import { DAY } from '@/domain/durations';
import { caseLink, type Case } from '@/domain/moderation/case';
import { reportLink, type Target } from '@/domain/moderation/report';
import { cases, casesAbout, decisions, logOf } from '../cases/collections';
import { comments, notifications, posts } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { deleteSome } from '../core/paging';
import type { Transaction } from '../core/transaction';
import { reportsIn } from '../moderation/collections';
import { eraseFromFormerNumbers } from '../moderation/formerNumbers';
import type { Stage } from './stage';

/** Counted from the erasure's last sweep, this still ends within 30 days of the deletion. */
const TIME_TO_DECIDE = 28 * DAY;

/** Cases with open reports wait, so that deleting an account escapes no decision. */
export const eraseCases: Stage = async ({ userId }, { tx, now }) => {
  const all = (await tx.query(casesAbout(userId))).map((doc) => doc.data());
  const decided = all.find(({ openReportCount }) => openReportCount === 0);
  if (decided || all.length === 0) return eraseNext(tx, userId, decided);
  enqueue(tx, eraseRemainingCases, { userId }, now + TIME_TO_DECIDE);
  return false;
};

export const eraseRemainingCases: JobKind<{ userId: string }> = {
  name: 'eraseRemainingCases',
  async step({ userId }, { tx }) {
    const [next] = await tx.query(casesAbout(userId).limit(1));
    return (await eraseNext(tx, userId, next?.data())) ? { userId } : null;
  },
};

/**
 * Reports on the person hold copies of their words, and reasons that may spell their name. A post
 * or comment that stays keeps its case, without those reasons. Tells whether there may be more.
 */
async function eraseNext(
  tx: Transaction,
  userId: string,
  next: Case | undefined,
): Promise<boolean> {
  if (!next) {
    await eraseFromFormerNumbers(tx, userId);
    return false;
  }
  // The reporters' notices name the person.
  const filed = await tx.query(reportsIn(next.id));
  await deleteSome(
    tx,
    filed.map(({ id }) => leadingTo(reportLink(id))),
  );
  await ((await targetStays(tx, next)) ? anonymise : remove)(tx, next.id);
  return true;
}

function leadingTo(link: string): Query<unknown> {
  return notifications.all().where('link', '==', link);
}

async function targetStays(tx: Transaction, { targetType, targetId }: Target): Promise<boolean> {
  if (targetType === 'post') return (await tx.get(posts().doc(targetId))) !== undefined;
  return targetType === 'comment' && (await tx.get(comments().doc(targetId))) !== undefined;
}

async function anonymise(tx: Transaction, caseId: string): Promise<void> {
  const [filed, steps] = await Promise.all([tx.query(reportsIn(caseId)), tx.query(logOf(caseId))]);
  filed.forEach(({ ref }) => tx.update(ref, { reason: '' }));
  steps.forEach(({ ref }) => tx.update(ref, { text: '', evidence: FieldValue.delete() }));
  tx.update(cases().doc(caseId), FORMER_MEMBER);
}

async function remove(tx: Transaction, caseId: string): Promise<void> {
  if (await deleteSome(tx, [reportsIn(caseId), logOf(caseId), leadingTo(caseLink(caseId))])) return;
  tx.delete(cases().doc(caseId));
  tx.delete(decisions().doc(caseId));
}
