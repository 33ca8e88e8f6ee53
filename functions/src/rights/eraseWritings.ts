import { caseLink } from '@/domain/moderation/case';

import { removeComment } from '../comments/deleteComment';
import { comments, notifications, posts } from '../core/collections';
import { deleteSome } from '../jobs/job';
import { caseLog, cases, reportsIn } from '../moderation/collections';
import { removePost } from '../posts/deletePost';
import type { Stage } from './stage';

/** Each takes several writes. */
const AT_A_TIME = 20;

/** What the person wrote as a group is the group's, and stays. */
export const erasePosts: Stage = async ({ userId, withPostsAndComments }, { tx, now }) => {
  if (!withPostsAndComments) return false;
  const own = posts().where('authorUserId', '==', userId).where('authorGroupId', '==', null);
  const found = await tx.query(own.limit(AT_A_TIME));
  found.forEach((post) => removePost(tx, post.data(), now));
  return found.length > 0;
};

export const eraseComments: Stage = async ({ userId, withPostsAndComments }, { tx, now }) => {
  if (!withPostsAndComments) return false;
  const found = await tx.query(comments().where('authorUserId', '==', userId).limit(AT_A_TIME));
  for (const comment of found) await removeComment(tx, comment.data(), now);
  return found.length > 0;
};

/** Reports on the person hold copies of their words, and reasons that may spell their name. */
export const eraseCases: Stage = async ({ userId }, { tx }) => {
  const [next] = await tx.query(cases().where('authorUserId', '==', userId).limit(1));
  if (!next) return false;
  const hasMore = await deleteSome(tx, [
    reportsIn(next.id),
    caseLog().where('caseId', '==', next.id),
    notifications.all().where('link', '==', caseLink(next.id)),
  ]);
  if (!hasMore) tx.delete(next.ref);
  return true;
};
