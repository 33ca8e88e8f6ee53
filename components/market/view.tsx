import type { PostView } from '@/components/postBase/postView';
import { dotted } from '@/domain/dotted';
import { itemIn } from '@/domain/market/definition';
import { revisedItem, type MarketPost } from '@/domain/market/market';
import { i18n } from '@/lib/i18n';
import { priceText, stateName } from '@/lib/i18n/market';
import { marketCard } from './card';
import { ItemDetails } from './ItemDetails';
import { ITEM_TYPES } from './looks';
import { MarketFields } from './MarketFields';

export function marketView(type: MarketPost['type']): PostView<MarketPost> {
  return {
    ...marketCard(type),
    exampleTitle: ITEM_TYPES[type].exampleTitle,
    LeadFields: MarketFields,
    describeField(name, input, { market }) {
      const item = revisedItem(itemIn(input), market);
      if (name === 'forLending') {
        const text = i18n.t(item.forLending ? 'market.forLending' : 'market.toKeep');
        return { label: ITEM_TYPES[type].name(), text };
      }
      return name === 'price'
        ? { label: i18n.t('market.price'), text: priceText(item) }
        : { label: i18n.t('market.category'), text: i18n.t(`market.categories.${item.category}`) };
    },
    Page: ItemDetails,
    summary: (post) =>
      post.market.state === 'available'
        ? dotted(post.market.forLending && i18n.t('market.forLending'), priceText(post.market))
        : stateName(post, post.market),
    useMenu: (_, { edit, copy, remove }) => [edit, ...copy, remove()],
  };
}
