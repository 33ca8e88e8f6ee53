import { FORMER_MEMBER } from '@/domain/byline';
import type { Post } from '@/domain/posts/post';
import { removeComment } from '../comments/deleteComment';
import { bylineUpdate } from '../core/bylines';
import { comments, posts } from '../core/collections';
import { Transaction } from '../core/transaction';
import { removePost } from '../posts/deletePost';
import { ALL_POST_AREAS, areaOf } from '../posts/postAreas';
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

function leavePost(tx: Transaction, post: Post, now: number): void {
  tx.update(posts().doc(post.id), bylineUpdate(FORMER_MEMBER));
  areaOf(post.type).afterAuthorLeft?.(post, { tx, actorId: null, now });
}

export const eraseResponses: Stage = async ({ userId }, context) => {
  const haveMore = await Promise.all(
    ALL_POST_AREAS.map((area) => area.eraseResponses?.(userId, context)),
  );
  return haveMore.includes(true);
};

export const eraseComments: Stage = async ({ userId, withPostsAndComments }, { tx, now }) => {
  if (!withPostsAndComments) return false;
  const own = comments().where('authorUserId', '==', userId).where('authorGroupId', '==', null);
  const found = await tx.query(own.limit(AT_A_TIME));
  for (const comment of found) await removeComment(tx, comment.data(), now);
  return found.length > 0;
};
