import { FORMER_MEMBER } from '@/domain/byline';
import { cancelledEvent, takesAnswers } from '@/domain/events/event';
import { isEvent } from '@/domain/events/eventPost';
import type { Post } from '@/domain/posts/post';
import { posts } from '../core/collections';
import type { Transaction } from '../core/transaction';
import { changeEvent } from '../events/changeEvent';

/** Lets a post stay without its author, and calls off whatever it needs them for. */
export function leavePost(tx: Transaction, post: Post, now: number): void {
  const ref = posts().doc(post.id);
  tx.update(ref, FORMER_MEMBER);
  if (post.market) tx.update(ref, { market: { ...post.market, state: 'sold' } });
  if (post.section === 'help' && post.status === 'published') tx.update(ref, { status: 'closed' });
  if (isEvent(post) && takesAnswers(post.event, now)) {
    changeEvent(post, cancelledEvent(post.event), { tx, actorId: null, now });
  }
}
