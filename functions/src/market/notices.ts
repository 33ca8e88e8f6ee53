import type { MarketPost } from '@/domain/market/market';
import type { BaseNotice } from '@/domain/notifications/notification';
import { posts } from '../core/collections';
import { subjectOf } from '../notifications/subjects';
import { aboutPost } from '../postBase/notices';

/** With a `postId` it would reach only the item's readers, which someone who has moved no longer is. */
export function aboutOwnItem(post: MarketPost): BaseNotice & { params: object } {
  const subject = subjectOf(posts().doc(post.id), { market: post.market });
  return {
    ...aboutPost(post),
    postId: null,
    subject,
    params: {},
    category: 'market',
    actorId: null,
  };
}
