import type { MarketDetails, MarketPost } from '@/domain/market/market';
import { hasAuthor } from '@/domain/postBase/basePost';
import { i18n } from '@/lib/i18n';

/** The state `sold` is worded differently for an item that was withdrawn, wanted or free. */
export function stateName(post: MarketPost, { state, isFree }: MarketDetails): string {
  if (state === 'sold' && !hasAuthor(post)) return i18n.t('market.withdrawn');
  if (state === 'sold' && post.type === 'marketSeek') return i18n.t('market.found');
  if (state === 'sold' && isFree) return i18n.t('market.givenAway');
  return i18n.t(`market.states.${state}`);
}
