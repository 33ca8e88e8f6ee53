import { isItem } from '@/domain/market/market';
import { EVERYONE } from '@/domain/postBase/basePost';
import { definitionOf } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { askLater } from '../../market/oldItems';
import { settle } from '../../postBase/settling';
import type { MigrationStep } from '../step';

/** What is sold or settled leaves the lists a day later, old items are asked about, and 0 is Free. */
export const settledPosts: MigrationStep = {
  name: 'settledPosts',
  pageSize: 100,
  collections: {
    posts(post: Post, { tx, ref, now }) {
      if (post.listedFor !== undefined) return;
      tx.update(ref, { listedFor: EVERYONE });
      if (definitionOf(post.type).isSettled?.(post)) settle(post, { tx, now });
      else if (isItem(post)) askLater(tx, post);
      if (isItem(post) && post.market.priceRappen === 0)
        tx.update(ref, { market: { ...post.market, priceRappen: null, isFree: true } });
    },
  },
};
