import { decisions as texts } from '@/domain/i18n/texts/decisions';
import type { Translated } from '@/domain/language';
import { caseLink, type Case } from '@/domain/moderation/case';
import { decisionLink, type Outcome } from '@/domain/moderation/decision';
import type { Report } from '@/domain/moderation/report';
import { announce } from '../notifications/announce';
import type { Change } from './cases';
import { decisions } from './collections';
import { HIDDEN, REVIEWED, TO_MODERATORS, UNDER_REVIEW, UPHELD } from './headlines';

// A recipient can read a notice's actor, and notices about a post go when it is hidden.
const ANONYMOUS = { category: 'essential', actorId: null, postId: null } as const;

export function notifyModerators(
  { id, audiences, municipalityName, authorUserId }: Case,
  news: keyof typeof TO_MODERATORS,
  { tx }: Change,
): void {
  const notice = { headline: TO_MODERATORS[news], detail: municipalityName, link: caseLink(id) };
  // The moment of a report could tell a reported moderator who made it.
  const exceptIds = authorUserId ? [authorUserId] : [];
  announce(tx, { ...ANONYMOUS, ...notice }, { audiences, exceptIds });
}

/** The verdict concerns only the author, so this leads to the rules by which it was reached. */
export function notifyReporters(reviewed: Report[], { tx }: Change): void {
  const userIds = reviewed.flatMap(({ reporterId }) => reporterId ?? []);
  announce(tx, { ...ANONYMOUS, headline: REVIEWED, detail: '', link: '/legal' }, { userIds });
}

interface News {
  outcome: Exclude<Outcome, 'objected'>;
  reason?: string;
  objection?: string;
}

/** Writes the author's view of the case, and notifies them of it. */
export function notifyAuthor(
  { id, targetType, targetId, excerpt: quote, authorUserId: userId }: Case,
  { outcome, reason = '', objection = '' }: News,
  { tx, now }: Change,
): void {
  if (!userId) return;
  // A quote from a chat would give the reporter away.
  const excerpt = targetType === 'user' ? '' : quote;
  const subject = { id, targetType, targetId, userId, excerpt };
  tx.set(decisions().doc(id), { ...subject, outcome, reason, objection, changedAt: now });

  const headlines: Record<News['outcome'], Translated> = {
    underReview: UNDER_REVIEW,
    hidden: HIDDEN[targetType],
    upheld: UPHELD,
    restored: texts.restored[targetType],
  };
  const notice = {
    headline: headlines[outcome],
    detail: reason || excerpt,
    link: decisionLink(id),
  };
  announce(tx, { ...ANONYMOUS, ...notice }, { userIds: [userId] });
}
