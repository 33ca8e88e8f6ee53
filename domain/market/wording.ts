import type { Translator } from '../i18n/translator';
import { hasAuthor } from '../postBase/basePost';
import type { MarketDetails, MarketPost } from './market';
import { formatAmount } from './price';

export function priceWords({ t }: Translator, { isFree, priceRappen }: MarketDetails): string {
  if (isFree) return t('market.free');
  if (priceRappen === null) return t('market.byAgreement');
  return t('market.francs', { amount: formatAmount(priceRappen) });
}

/** The state `sold` is worded differently for an item that was withdrawn, wanted or free. */
export function stateWords(
  { t }: Translator,
  post: MarketPost,
  { state, isFree }: MarketDetails = post.market,
): string {
  if (state === 'sold' && !hasAuthor(post)) return t('market.withdrawn');
  if (state === 'sold' && post.type === 'marketSeek') return t('market.found');
  if (state === 'sold' && isFree) return t('market.givenAway');
  return t(`market.states.${state}`);
}
