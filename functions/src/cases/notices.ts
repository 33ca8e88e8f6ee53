import { chunksOf, MAX_ALTERNATIVES } from '@/domain/chunks';
import { dotted } from '@/domain/dotted';
import { caseLink, type Case } from '@/domain/moderation/case';
import { decisionLink, type Outcome } from '@/domain/moderation/decision';
import { reportLink, type Report } from '@/domain/moderation/report';
import { mayManage } from '@/domain/postBase/basePost';
import { posts, users } from '../core/collections';
import { readIdsWhoMay } from '../core/memberships';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { subjectOf } from '../notifications/subjects';
import type { Change } from './cases';
import { decisions } from './collections';

// A recipient can read a notice's actor, and notices about a post go when it is hidden.
const ANONYMOUS = { category: 'essential', actorId: null, postId: null } as const;

const TO_AUTHOR = {
  underReview: 'underReview',
  held: 'heldForReview',
  editedWhileHidden: 'underReview',
  hidden: 'hiddenByModerator',
  upheld: 'decisionUpheld',
  restored: 'restoredByModerator',
  released: 'releasedByModerator',
  cleared: 'clearedByModerator',
} as const;

export function notifyModerators(
  { id, audiences, municipalityName, group, authorUserId }: Case,
  kind:
    | 'caseOpened'
    | 'caseAddedTo'
    | 'alertReported'
    | 'hiddenByReports'
    | 'textHeld'
    | 'decisionObjected',
  { tx }: Change,
): void {
  const detail = dotted(group?.name, municipalityName);
  const notice = { ...ANONYMOUS, kind, params: {}, detail, link: caseLink(id) };
  // The moment of a report could tell a reported moderator who made it.
  const exceptIds = authorUserId ? [authorUserId] : [];
  for (const some of chunksOf(audiences, MAX_ALTERNATIVES)) {
    announce(tx, notice, { audiences: some, exceptIds });
  }
}

export function notifyReporters(
  { group, authorName }: Case,
  reviewed: Report[],
  { tx }: Change,
): void {
  for (const { id, reporterId, evidence, isAddition } of reviewed) {
    if (isAddition || !reporterId) continue;
    const notice = {
      kind: 'reportReviewed',
      params: { about: evidence.kind, author: group?.name ?? authorName },
      detail: '',
      link: reportLink(id),
    } as const;
    announce(tx, { ...ANONYMOUS, ...notice }, { userIds: [reporterId] });
  }
}

interface News {
  outcome: Exclude<Outcome, 'objected'>;
  reason?: string;
  objection?: string;
}

/** Writes the author's view of the case, and notifies them of it. */
export async function notifyAuthor(
  itsCase: Case,
  { outcome, reason = '', objection = '' }: News,
  { tx, now }: Change,
): Promise<void> {
  const { id, targetType, targetId, authorUserId, group } = itsCase;
  const userIds = await readAuthorIds(tx, itsCase);
  if (userIds.length === 0) return tx.delete(decisions().doc(id));
  // A quote from a chat would give the reporter away.
  const excerpt = targetType === 'user' ? '' : itsCase.excerpt;
  const owner = { userId: group ? null : authorUserId, groupId: group?.id ?? null };
  const decision = { id, targetType, targetId, excerpt, outcome, reason, objection };
  tx.set(decisions().doc(id), { ...decision, ...owner, changedAt: now });

  const notice = {
    kind: TO_AUTHOR[outcome],
    params: { targetType },
    detail: dotted(group?.name, reason || excerpt),
    link: decisionLink(id),
    subject: subjectOf(decisions().doc(id), { outcome }),
  };
  announce(tx, { ...ANONYMOUS, ...notice }, { userIds });
}

/** A group's present editors, or the author, unless they have left Tilia or the post's forum. */
async function readAuthorIds(tx: Transaction, itsCase: Case): Promise<string[]> {
  const { targetType, targetId, authorUserId, authorName, group } = itsCase;
  if (group) return readIdsWhoMay(tx, group.id, 'postAsGroup');
  if (!authorUserId || !authorName) return [];
  const post = targetType === 'post' && (await tx.get(posts().doc(targetId)));
  const author = post && (await tx.get(users().doc(authorUserId)));
  return post && author && !mayManage(author, post) ? [] : [authorUserId];
}
