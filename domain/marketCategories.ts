export const MARKET_CATEGORIES = [
  'household',
  'furniture',
  'children',
  'clothing',
  'sport',
  'garden',
  'electronics',
  'media',
  'vehicles',
  'food',
  'other',
] as const;
export type MarketCategory = (typeof MARKET_CATEGORIES)[number];
