import type { MarketPost } from '@/domain/market/market';
import { posts } from '../core/collections';
import { enqueue } from '../core/jobs';
import { withdrawOutdated } from '../notifications/subjects';
import type { PostArea } from '../postBase/postArea';
import { settleWithoutAuthor } from '../postBase/settling';
import { lendItem, loanParties, remindOfLoan } from './loans';
import { askIfStillThere, askLater } from './oldItems';
import { notifyWatchers, watchMarket } from './watches';

export const marketArea: PostArea<MarketPost> = {
  endpoints: [watchMarket, lendItem],
  jobs: [notifyWatchers, remindOfLoan, askIfStillThere],
  afterSave(post, { tx, before }) {
    if (!before) askLater(tx, post);
  },
  afterPublishing({ id, type, audiences }, tx) {
    if (type === 'marketOffer') enqueue(tx, notifyWatchers, { postId: id, audiences });
  },
  afterDeletion: ({ id }, { tx }) => withdrawOutdated(tx, posts().doc(id)),
  afterAuthorLeft(post, context) {
    context.tx.update(posts().doc(post.id), { market: { ...post.market, state: 'sold' } });
    settleWithoutAuthor(post, context);
  },
  dependents: () => [loanParties()],
};
