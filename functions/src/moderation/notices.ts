import { caseLink, type Case } from '@/domain/moderation/case';
import { decisionLink, type Outcome } from '@/domain/moderation/decision';
import type { Report } from '@/domain/moderation/report';
import { announce } from '../notifications/announce';
import type { Change } from './cases';
import { decisions } from './collections';

// A recipient can read a notice's actor, and notices about a post go when it is hidden.
const ANONYMOUS = { category: 'essential', actorId: null, postId: null } as const;

const TO_MODERATORS = {
  reported: 'caseOpened',
  addedTo: 'caseAddedTo',
  alertReported: 'alertReported',
  hiddenByReports: 'hiddenByReports',
  objected: 'decisionObjected',
} as const;

const TO_AUTHOR = {
  underReview: 'underReview',
  hidden: 'hiddenByModerator',
  upheld: 'decisionUpheld',
  restored: 'restoredByModerator',
} as const;

export function notifyModerators(
  { id, audiences, municipalityName, authorUserId }: Case,
  news: keyof typeof TO_MODERATORS,
  { tx }: Change,
): void {
  const notice = {
    kind: TO_MODERATORS[news],
    params: {},
    detail: municipalityName,
    link: caseLink(id),
  };
  // The moment of a report could tell a reported moderator who made it.
  const exceptIds = authorUserId ? [authorUserId] : [];
  announce(tx, { ...ANONYMOUS, ...notice }, { audiences, exceptIds });
}

/** The verdict concerns only the author, so this leads to the rules by which it was reached. */
export function notifyReporters(reviewed: Report[], { tx }: Change): void {
  const userIds = reviewed.flatMap(({ reporterId }) => reporterId ?? []);
  announce(
    tx,
    { ...ANONYMOUS, kind: 'reportReviewed', params: {}, detail: '', link: '/legal' },
    { userIds },
  );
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

  const notice = {
    kind: TO_AUTHOR[outcome],
    params: { targetType },
    detail: reason || excerpt,
    link: decisionLink(id),
  };
  announce(tx, { ...ANONYMOUS, ...notice }, { userIds: [userId] });
}
