import { ITEM_STATES, type MarketPost } from '@/domain/market/market';
import { posts } from '../core/collections';
import { enqueue } from '../core/jobs';
import type { PostArea } from '../postBase/postArea';
import { tellWatchers, watchMarket } from './watches';

export const marketArea: PostArea<MarketPost> = {
  endpoints: [watchMarket],
  jobs: [tellWatchers],
  afterPublishing({ id, type, audiences }, tx) {
    if (type === 'marketOffer') enqueue(tx, tellWatchers, { postId: id, audiences });
  },
  afterAuthorLeft({ id, market }, { tx }) {
    tx.update(posts().doc(id), { market: { ...market, state: 'sold' } });
  },
  marked({ market }, mark) {
    const state = ITEM_STATES.find((known) => known === mark);
    return state && { market: { ...market, state } };
  },
};
