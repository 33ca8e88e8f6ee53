import { ITEM_STATES, type MarketPost } from '@/domain/market/market';
import { posts } from '../core/collections';
import type { PostArea } from '../postBase/postArea';

export const marketArea: PostArea<MarketPost> = {
  afterAuthorLeft({ id, market }, { tx }) {
    tx.update(posts().doc(id), { market: { ...market, state: 'sold' } });
  },
  marked({ market }, mark) {
    const state = ITEM_STATES.find((known) => known === mark);
    return state && { market: { ...market, state } };
  },
};
