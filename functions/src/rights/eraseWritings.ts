import type { Query } from 'firebase-admin/firestore';

import { caseIdOf, caseLink } from '@/domain/moderation/case';
import type { Target } from '@/domain/moderation/report';

import { removeComment } from '../comments/deleteComment';
import { comments, notifications, posts } from '../core/collections';
import { deleteSome } from '../jobs/job';
import { caseLog, cases, reportsIn } from '../moderation/collections';
import { removePost } from '../posts/deletePost';
import type { Stage } from './stage';

/** Each takes several reads and writes. */
const AT_A_TIME = 20;

/** What moderation holds on a target, which includes a copy of it. */
export function caseFiles(target: Target): Query<unknown>[] {
  const caseId = caseIdOf(target);
  return [
    cases().where('id', '==', caseId),
    reportsIn(caseId),
    notifications.all().where('link', '==', caseLink(caseId)),
    caseLog().where('caseId', '==', caseId),
  ];
}

/** What the person wrote as a group is the group's, and stays. */
export const erasePosts: Stage = async ({ userId, withPostsAndComments }, { tx, now }) => {
  if (!withPostsAndComments) return false;
  const own = posts().where('authorUserId', '==', userId).where('authorGroupId', '==', null);
  const found = await tx.query(own.limit(AT_A_TIME));
  for (const post of found) {
    const hasMoreFiles = await deleteSome(tx, caseFiles({ targetType: 'post', targetId: post.id }));
    if (!hasMoreFiles) removePost(tx, post.data(), now);
  }
  return found.length > 0;
};

export const eraseComments: Stage = async ({ userId, withPostsAndComments }, { tx, now }) => {
  if (!withPostsAndComments) return false;
  const found = await tx.query(comments().where('authorUserId', '==', userId).limit(AT_A_TIME));
  for (const comment of found) {
    const hasMoreFiles = await deleteSome(
      tx,
      caseFiles({ targetType: 'comment', targetId: comment.id }),
    );
    if (!hasMoreFiles) await removeComment(tx, comment.data(), now);
  }
  return found.length > 0;
};
