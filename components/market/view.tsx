import type { PostView } from '@/components/postBase/postView';
import type { MarketPost } from '@/domain/market/market';
import { priceText } from '@/lib/i18n/prices';
import { ItemDetails } from './ItemDetails';
import { ITEM_TYPES } from './looks';
import { MarketFields } from './MarketFields';
import { PriceLine } from './PriceLine';

export function marketView(type: MarketPost['type']): PostView<MarketPost> {
  return {
    ...ITEM_TYPES[type],
    LeadFields: MarketFields,
    Card: ({ post }) => <PriceLine post={post} item={post.market} />,
    Page: ItemDetails,
    summary: ({ market }) => priceText(market),
    useMenu: (_, { edit, copy, remove }) => [edit, ...copy, remove()],
  };
}
