import type { MarketDetails } from '@/domain/market/market';
import type { PostType } from '@/domain/posts/post';
import { i18n } from '@/lib/i18n';

/** `sold` stands for gone, which has other words for what was wanted or free. */
export function stateName(type: PostType, { state, isFree }: MarketDetails): string {
  if (state === 'sold' && type === 'marketSeek') return i18n.t('market.found');
  if (state === 'sold' && isFree) return i18n.t('market.givenAway');
  return i18n.t(`market.states.${state}`);
}
