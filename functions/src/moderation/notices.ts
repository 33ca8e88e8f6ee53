import type { Translated } from '@/domain/language';
import { caseLink, type Case } from '@/domain/moderation/case';
import { decisionLink, type Outcome } from '@/domain/moderation/decision';
import { RESTORED } from '@/domain/moderation/restored';

import { announce } from '../notifications/announce';
import type { Change } from './cases';
import { decisions } from './collections';
import { HIDDEN, TO_MODERATORS, UNDER_REVIEW, UPHELD } from './headlines';

// A recipient can read a notice's actor, and notices about a post go when it is hidden.
const ANONYMOUS = { category: 'essential', actorId: null, postId: null } as const;

export function tellModerators(
  { id, audiences, municipalityName }: Case,
  news: keyof typeof TO_MODERATORS,
  { tx }: Change,
): void {
  const notice = { headline: TO_MODERATORS[news], detail: municipalityName, link: caseLink(id) };
  announce(tx, { ...ANONYMOUS, ...notice }, { audiences });
}

interface News {
  outcome: Exclude<Outcome, 'objected'>;
  reason?: string;
  objection?: string;
}

/** Writes the author's view of the case, and notifies them of it. */
export function tellAuthor(
  { id, targetType, targetId, excerpt, authorUserId: userId }: Case,
  { outcome, reason = '', objection = '' }: News,
  { tx, now }: Change,
): void {
  if (!userId) return;
  const subject = { id, targetType, targetId, userId, excerpt };
  tx.set(decisions().doc(id), { ...subject, outcome, reason, objection, changedAt: now });

  const headlines: Record<News['outcome'], Translated> = {
    underReview: UNDER_REVIEW,
    hidden: HIDDEN[targetType],
    upheld: UPHELD,
    restored: RESTORED[targetType],
  };
  const notice = {
    headline: headlines[outcome],
    detail: reason || excerpt,
    link: decisionLink(id),
  };
  announce(tx, { ...ANONYMOUS, ...notice }, { userIds: [userId] });
}
