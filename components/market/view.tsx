import type { PostView } from '@/components/postBase/postView';
import { itemIn } from '@/domain/market/definition';
import { revisedItem, type MarketPost } from '@/domain/market/market';
import { i18n } from '@/lib/i18n';
import { priceText } from '@/lib/i18n/prices';
import { ItemDetails } from './ItemDetails';
import { ITEM_TYPES } from './looks';
import { MarketFields } from './MarketFields';
import { PriceLine } from './PriceLine';

export function marketView(type: MarketPost['type']): PostView<MarketPost> {
  return {
    ...ITEM_TYPES[type],
    LeadFields: MarketFields,
    describeField(name, input, { market }) {
      const item = revisedItem(itemIn(input), market);
      return name === 'price'
        ? { label: i18n.t('market.price'), text: priceText(item) }
        : { label: i18n.t('market.category'), text: i18n.t(`market.categories.${item.category}`) };
    },
    Card: ({ post }) => <PriceLine post={post} item={post.market} />,
    Page: ItemDetails,
    summary: ({ market }) => priceText(market),
    useMenu: (_, { edit, copy, remove }) => [edit, ...copy, remove()],
  };
}
