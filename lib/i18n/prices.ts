import type { MarketDetails } from '@/domain/market/market';
import { formatAmount } from '@/domain/market/price';

import { i18n } from '.';

export function priceText({ isFree, priceRappen }: MarketDetails): string {
  if (isFree) return i18n.t('market.free');
  if (priceRappen === null) return i18n.t('market.byAgreement');
  return i18n.t('market.francs', { amount: formatAmount(priceRappen) });
}
