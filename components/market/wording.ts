import type { MarketDetails, MarketPost } from '@/domain/market/market';
import { stateWords } from '@/domain/market/wording';
import { currentTranslator } from '@/lib/i18n';

export function stateName(post: MarketPost, item: MarketDetails): string {
  return stateWords(currentTranslator(), post, item);
}
