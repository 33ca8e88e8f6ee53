import { DAY } from '@/domain/durations';
import { isItem, type MarketPost } from '@/domain/market/market';
import { isShown } from '@/domain/postBase/basePost';
import { posts } from '../core/collections';
import { scheduleOnce, type JobKind } from '../core/jobs';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { aboutOwnItem } from './notices';

const ASKED_AFTER = 60 * DAY;

/** A group's offers, such as a shop's, are meant to stay. */
export function askLater(tx: Transaction, { id, authorGroupId, createdAt }: MarketPost): void {
  if (!authorGroupId) scheduleOnce(tx, askIfStillThere, { postId: id }, createdAt + ASKED_AFTER);
}

export const askIfStillThere: JobKind<{ postId: string }> = {
  name: 'askIfStillThere',
  async step({ postId }, { tx }) {
    const post = await tx.get(posts().doc(postId));
    if (!post?.authorUserId || !isItem(post) || !isShown(post)) return null;
    if (post.market.state === 'sold' || post.market.state === 'lent') return null;
    const kind = post.type === 'marketSeek' ? 'stillWanted' : 'stillOffered';
    announce(
      tx,
      { ...aboutOwnItem(post), kind, quietAtNight: true },
      { userIds: [post.authorUserId] },
    );
    return null;
  },
};
