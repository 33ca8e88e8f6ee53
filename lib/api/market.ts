import { followedAudiences } from '@/domain/accounts/audiences';
import type { Account, Watch } from '@/domain/accounts/user';
import { type Loan } from '@/domain/market/loan';
import type { MarketCategory } from '@/domain/marketCategories';
import type { Post, PostType } from '@/domain/posts/post';
import type { Source } from '@/lib/sync/source';
import { call } from './call';
import { listedFor, newestPosts } from './posts';
import { unlessAll } from './sources';

export interface MarketFilter {
  type: PostType | 'all';
  category: MarketCategory | 'all';
  onlyFree: boolean;
}

export function marketSource(account: Account, filter: MarketFilter): Source<Post> {
  return newestPosts(followedAudiences(account), [
    ['section', '==', 'market'],
    listedFor(account.user.id),
    ...unlessAll('type', filter.type),
    ...unlessAll('market.category', filter.category),
    ...unlessAll('market.isFree', filter.onlyFree || 'all'),
  ]);
}

export function watchMarket(watch: Watch, watching: boolean): Promise<void> {
  return call('watchMarket', { ...watch, watching });
}

export function lendItem(loan: Loan): Promise<void> {
  return call('lendItem', loan);
}
