import * as z from 'zod';
import { MARKET_CATEGORIES, type MarketCategory } from '../marketCategories';
import type { BasePost } from '../postBase/basePost';
import { MAX_PRICE_RAPPEN } from './price';

export const ITEM_STATES = ['available', 'reserved', 'sold'] as const;
export type ItemState = (typeof ITEM_STATES)[number];

export interface MarketDetails {
  /** Null when the item is free, or its price is left to agreement. */
  priceRappen: number | null;
  isFree: boolean;
  category: MarketCategory;
  state: ItemState;
}

export interface MarketPost extends BasePost<'marketOffer' | 'marketSeek'> {
  market: MarketDetails;
}

export function isItem(post: BasePost): post is MarketPost {
  return post.type === 'marketOffer' || post.type === 'marketSeek';
}

export const marketInput = z.strictObject({
  priceRappen: z
    .number()
    .int('priceInvalid')
    .min(0, 'priceInvalid')
    .max(MAX_PRICE_RAPPEN, 'priceTooHigh')
    .nullish(),
  isFree: z.boolean(),
  category: z.enum(MARKET_CATEGORIES),
});

export type MarketInput = z.output<typeof marketInput>;

export function revisedItem(input: MarketInput, before: MarketDetails | undefined): MarketDetails {
  const { isFree, category } = input;
  const priceRappen = isFree ? null : (input.priceRappen ?? null);
  return { priceRappen, isFree, category, state: before?.state ?? 'available' };
}
