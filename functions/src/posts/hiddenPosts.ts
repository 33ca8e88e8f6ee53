import { evidenceOfPost } from '@/domain/moderation/report';
import { isShown } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { caseTargetOfPost } from '../cases/cases';
import { holdForReview, listedWordsIn } from '../cases/wordList';
import { posts } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { withdrawPosts } from '../notifications/subjects';
import type { ChangeContext, SaveContext } from '../postBase/postArea';
import { areaOf } from './postAreas';

/**
 * Puts a post before the moderators if its texts are new and have a listed word. Returns the
 * `heldWith` to build it with. Posts of one title that share `heldByTitle` share a case.
 */
export async function holdIfListed(
  post: Post,
  context: SaveContext,
  heldByTitle = new Map<string, string>(),
): Promise<string | undefined> {
  const { tx, before } = context;
  const { status } = post;
  const isHidden = status === 'hidden';
  if (before && !isHidden && hasSameTexts(before, post)) return undefined;
  const target = caseTargetOfPost(post);
  const words = await listedWordsIn(tx, target);
  if (words.length === 0) return undefined;
  // It has its case already, but the edit may carry over to dates that are visible.
  if (isHidden) return post.hiddenWith ?? post.id;

  if (before) enqueue(tx, withdrawNotifications, { postId: post.id });
  if (!heldByTitle.has(post.title)) {
    heldByTitle.set(post.title, post.id);
    const isUnannounced = !before || before.phase === 'scheduled';
    await holdForReview(target, { words, statusBefore: status, isUnannounced }, context);
  }
  return heldByTitle.get(post.title);
}

function hasSameTexts(before: Post, post: Post): boolean {
  const [one, other] = [evidenceOfPost(before), evidenceOfPost(post)];
  return one.title === other.title && one.body === other.body;
}

/** All that follows when a visible post is hidden. */
export function followHiding(post: Post, context: ChangeContext): void {
  enqueue(context.tx, withdrawNotifications, { postId: post.id });
  areaOf(post.type).afterHiding?.(post, context);
}

/** Notifications quote a post's title, so they go when it is hidden or has ended. */
export const withdrawNotifications: JobKind<{ postId: string }> = {
  name: 'withdrawNotifications',
  async step({ postId }, context) {
    const post = await context.tx.get(posts().doc(postId));
    if (!post || isShown(post)) return null;
    return (await withdrawPosts([postId], context)) ? { postId } : null;
  },
};
