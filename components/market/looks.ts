import type { PostView } from '@/components/postBase/postView';
import type { MarketPost } from '@/domain/market/market';
import { i18n } from '@/lib/i18n';

/** How the two types of item look and are called. */
export const ITEM_TYPES = {
  marketOffer: {
    look: { icon: 'pricetag-outline', tone: 'primary' },
    name: () => i18n.t('market.offer.name'),
    exampleTitle: () => i18n.t('market.offer.exampleTitle'),
  },
  marketSeek: {
    look: { icon: 'search-outline', tone: 'info' },
    name: () => i18n.t('market.seek.name'),
    exampleTitle: () => i18n.t('market.seek.exampleTitle'),
  },
} satisfies Record<MarketPost['type'], PostView<MarketPost>>;
