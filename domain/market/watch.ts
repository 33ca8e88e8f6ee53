/** "Tell me": a person hears of new offers that match a search or are of a category. */
import * as z from 'zod';
import type { Watch } from '../accounts/user';
import { contract } from '../contract';
import { line } from '../fields';
import { MARKET_CATEGORIES } from '../marketCategories';
import { hasWords, termsToFind } from '../searchTerms';
import type { MarketPost } from './market';

export const WATCH_LIMITS = { query: 100, count: 20 };

export const watchMarketCall = contract(
  'watchMarket',
  z.strictObject({
    query: line(WATCH_LIMITS.query)
      .refine((query) => termsToFind(query).length > 0)
      .nullish(),
    category: z.enum(MARKET_CATEGORIES).nullish(),
    watching: z.boolean(),
  }),
).returning<void>();

export function watchKey({ query, category }: Watch): string {
  return `${category ?? ''}/${query?.toLowerCase() ?? ''}`;
}

export function matchesWatch(post: MarketPost, { query, category }: Watch): boolean {
  return (
    (!category || category === post.market.category) &&
    (!query || hasWords(`${post.title} ${post.body}`, query))
  );
}
