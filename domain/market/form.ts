import type { MarketCategory, MarketDetails, MarketInput } from './market';
import { formatAmount, parsePrice } from './price';

export interface MarketForm {
  /** As typed. */
  price: string;
  isFree: boolean;
  category: MarketCategory;
}

export const BLANK_MARKET_FORM: MarketForm = { price: '', isFree: false, category: 'other' };

export function marketFormOf({ priceRappen, isFree, category }: MarketDetails): MarketForm {
  return { price: priceRappen === null ? '' : formatAmount(priceRappen), isFree, category };
}

export function marketInputOf({ price, isFree, category }: MarketForm): MarketInput {
  return { priceRappen: isFree ? null : parsePrice(price), isFree, category };
}
