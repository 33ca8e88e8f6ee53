import type { MarketDetails } from '@/domain/market/market';
import { priceWords } from '@/domain/market/wording';

import { currentTranslator } from '.';

export function priceText(item: MarketDetails): string {
  return priceWords(currentTranslator(), item);
}
