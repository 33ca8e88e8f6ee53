import { removeComment } from '../comments/deleteComment';
import { comments, posts } from '../core/collections';
import { removePost } from '../posts/deletePost';
import { leavePost } from './leavePost';
import type { Stage } from './stage';

/** Each takes several writes. */
const AT_A_TIME = 20;

/** What the person wrote as a group is the group's, and stays as it is. */
export const erasePosts: Stage = async ({ userId, withPostsAndComments }, { tx, now }) => {
  const own = posts().where('authorUserId', '==', userId).where('authorGroupId', '==', null);
  const found = await tx.query(own.limit(AT_A_TIME));
  const giveUp = withPostsAndComments ? removePost : leavePost;
  found.forEach((post) => giveUp(tx, post.data(), now));
  return found.length > 0;
};

export const eraseComments: Stage = async ({ userId, withPostsAndComments }, { tx, now }) => {
  if (!withPostsAndComments) return false;
  const found = await tx.query(comments().where('authorUserId', '==', userId).limit(AT_A_TIME));
  for (const comment of found) await removeComment(tx, comment.data(), now);
  return found.length > 0;
};
