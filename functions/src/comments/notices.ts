import type { User } from '@/domain/accounts/user';
import { shownAuthorName } from '@/domain/byline';
import { COMMENT_LIMITS, type Comment } from '@/domain/comments/comment';
import type { commentNotices } from '@/domain/notifications/kinds/comments';
import type { NotificationCategory } from '@/domain/notifications/notification';
import { mayManage } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { comments } from '../core/collections';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { subjectOf } from '../notifications/subjects';
import { aboutPost } from '../postBase/notices';
import { responsibleFor } from '../postBase/responsible';
import { areaOf } from '../posts/postAreas';

export async function readRecentCommenters(postId: string): Promise<string[]> {
  const shown = comments().where('postId', '==', postId).where('hidden', '==', false);
  const { docs } = await shown.orderBy('createdAt', 'desc').limit(COMMENT_LIMITS.followed).get();
  return docs.flatMap((doc) => doc.data().authorUserId ?? []);
}

/** Each person hears once, for the first of the reasons that holds for them. */
export async function notifyOfComment(
  tx: Transaction,
  { post, comment, writer }: { post: Post; comment: Comment; writer: User },
  commenterIds: string[],
): Promise<void> {
  // No block silences a group's word, and the notice does not say who wrote it.
  const actorId = comment.authorGroupId ? null : writer.id;
  const subject = subjectOf(comments().doc(comment.id), { hidden: false });

  function notify(
    kind: keyof typeof commentNotices,
    category: NotificationCategory,
    ids: string[],
  ): void {
    const params = { name: shownAuthorName(comment) ?? '' };
    const userIds = ids.filter((id) => id !== writer.id && tx.isFirst(`comment/${id}`));
    announce(tx, { ...aboutPost(post), kind, params, category, actorId, subject }, { userIds });
  }

  const responsibleId = await responsibleFor(tx, post);
  if (responsibleId) notify('commentOnOwnPost', 'feed', [responsibleId]);
  if (mayManage(writer, post)) {
    const followerIds = await areaOf(post.type).readFollowerIds?.(post, tx);
    notify('commentByOrganiser', 'events', followerIds ?? []);
  }
  notify('commentAfterOwn', 'feed', commenterIds);
}
