import * as z from 'zod';
import { line } from '../fields';
import { MARKET_CATEGORIES, type MarketCategory } from '../marketCategories';
import type { BasePost } from '../postBase/basePost';
import { MAX_PRICE_RAPPEN, MAX_UNIT_LENGTH } from './price';

/** What `markPost` can set. `soldOut` is a business's, and lasts only until there is more. */
export const ITEM_MARKS = ['available', 'reserved', 'soldOut', 'sold'] as const;
export type ItemState = (typeof ITEM_MARKS)[number] | 'lent';

export interface MarketDetails {
  /** Null when the item is free, or its price is left to agreement. */
  priceRappen: number | null;
  /** What the price is for, such as "kg". */
  unit?: string;
  isFree: boolean;
  forLending?: boolean;
  category: MarketCategory;
  state: ItemState;
  /** The first moment of the day on which a `lent` item is due back. */
  lentUntil?: number;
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
  unit: line(MAX_UNIT_LENGTH).nullish(),
  isFree: z.boolean(),
  forLending: z.boolean().nullish(),
  category: z.enum(MARKET_CATEGORIES),
});

export type MarketInput = z.output<typeof marketInput>;

export function revisedItem(input: MarketInput, before: MarketDetails | undefined): MarketDetails {
  const { unit, forLending, category } = input;
  const isFree = input.isFree || input.priceRappen === 0;
  const priceRappen = isFree ? null : (input.priceRappen ?? null);
  return {
    priceRappen,
    ...(priceRappen !== null && unit && { unit }),
    isFree,
    ...(forLending && { forLending }),
    category,
    state: before?.state ?? 'available',
    ...(before?.lentUntil && { lentUntil: before.lentUntil }),
  };
}

/** The states among which its author chooses. The present one is always among them. */
export function statesOf(post: MarketPost): ItemState[] {
  return [...new Set([...usualStatesOf(post), post.market.state])];
}

function usualStatesOf({ type, market, authorGroup }: MarketPost): ItemState[] {
  if (type === 'marketSeek') return ['available', 'sold'];
  if (market.forLending) return ['available', 'reserved', 'lent'];
  return authorGroup?.kind === 'business' ? [...ITEM_MARKS] : ['available', 'reserved', 'sold'];
}
