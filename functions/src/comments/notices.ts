import { fullName, type User } from '@/domain/accounts/user';
import { COMMENT_LIMITS } from '@/domain/comments/comment';
import type { Translated } from '@/domain/language';
import type { NotificationCategory } from '@/domain/notifications/notification';
import { mayManage } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { comments } from '../core/collections';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { aboutPost } from '../postBase/notices';
import { responsibleFor } from '../postBase/responsible';
import { areaOf } from '../posts/postAreas';

const HEADLINES = {
  ownPost: (name) => ({
    en: `${name} commented on your post`,
    de: `${name} hat Ihren Beitrag kommentiert`,
    fr: `${name} a commenté votre publication`,
    it: `${name} ha commentato il suo post`,
  }),
  fromOrganiser: (name) => ({
    en: `${name} wrote about an event you signed up for`,
    de: `${name} hat zu einem Anlass geschrieben, für den Sie angemeldet sind`,
    fr: `${name} a écrit au sujet d’un événement de votre agenda`,
    it: `${name} ha scritto a proposito di un evento della sua agenda`,
  }),
  reply: (name) => ({
    en: `${name} also commented`,
    de: `${name} hat ebenfalls kommentiert`,
    fr: `${name} a aussi écrit un commentaire`,
    it: `Anche ${name} ha commentato`,
  }),
} satisfies Record<string, (name: string) => Translated>;

export async function readRecentCommenters(postId: string): Promise<string[]> {
  const shown = comments().where('postId', '==', postId).where('hidden', '==', false);
  const { docs } = await shown.orderBy('createdAt', 'desc').limit(COMMENT_LIMITS.followed).get();
  return docs.flatMap((doc) => doc.data().authorUserId ?? []);
}

/** Each person hears once, for the first of the reasons that holds for them. */
export async function notifyOfComment(
  tx: Transaction,
  post: Post,
  writer: User,
  commenterIds: string[],
): Promise<void> {
  function notify(
    news: keyof typeof HEADLINES,
    category: NotificationCategory,
    ids: string[],
  ): void {
    const headline = HEADLINES[news](fullName(writer));
    const userIds = ids.filter((id) => tx.isFirst(`comment/${id}`));
    announce(tx, { ...aboutPost(post), category, headline, actorId: writer.id }, { userIds });
  }

  const responsibleId = await responsibleFor(tx, post);
  if (responsibleId) notify('ownPost', 'feed', [responsibleId]);
  if (mayManage(writer, post)) {
    notify('fromOrganiser', 'events', areaOf(post.type).followerIds?.(post) ?? []);
  }
  notify('reply', 'feed', commenterIds);
}
