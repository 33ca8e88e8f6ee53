import type { MarketDetails, MarketPost } from '@/domain/market/market';
import { priceWords, stateWords } from '@/domain/market/wording';
import { currentTranslator } from '@/lib/i18n';

export function priceText(item: MarketDetails): string {
  return priceWords(currentTranslator(), item);
}

export function stateName(post: MarketPost, item: MarketDetails): string {
  return stateWords(currentTranslator(), post, item);
}
