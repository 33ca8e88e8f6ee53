import type { CardView } from '@/components/postBase/postView';
import type { MarketPost } from '@/domain/market/market';
import { ITEM_TYPES } from './looks';
import { PriceLine } from './PriceLine';

export function marketCard(type: MarketPost['type']): CardView<MarketPost> {
  return { ...ITEM_TYPES[type], Card: ({ post }) => <PriceLine post={post} item={post.market} /> };
}
