import { momentText } from '../i18n/dates';
import type { Translator } from '../i18n/translator';
import { hasAuthor } from '../postBase/basePost';
import type { MarketDetails, MarketPost } from './market';
import { formatAmount, withUnit } from './price';

export function priceWords(
  { t }: Translator,
  { isFree, priceRappen, unit }: MarketDetails,
): string {
  if (isFree) return t('market.free');
  if (priceRappen === null) return t('market.byAgreement');
  return withUnit(t('market.francs', { amount: formatAmount(priceRappen) }), unit);
}

/** The state `sold` is worded differently for an item that was withdrawn, wanted or free. */
export function stateWords(
  translator: Translator,
  post: MarketPost,
  { state, isFree, lentUntil }: MarketDetails = post.market,
): string {
  const { t } = translator;
  if (state === 'lent' && lentUntil)
    return t('market.lentUntil', { day: momentText(translator, lentUntil, 'dayAndMonth') });
  if (state === 'available' && post.type === 'marketSeek') return t('market.stillWanted');
  if (state === 'sold' && !hasAuthor(post)) return t('market.withdrawn');
  if (state === 'sold' && post.type === 'marketSeek') return t('market.found');
  if (state === 'sold' && isFree) return t('market.givenAway');
  return t(`market.states.${state}`);
}
