import type { CardView } from '@/components/postBase/postView';
import type { HelpPost } from '@/domain/help/definition';
import { i18n } from '@/lib/i18n';
import { Settled } from './Settled';

export const helpSeekCard: CardView<HelpPost> = {
  look: { icon: 'help-buoy-outline', tone: 'pink' },
  name: () => i18n.t('help.seek.name'),
  Card: Settled,
};

export const helpOfferCard: CardView<HelpPost> = {
  ...helpSeekCard,
  look: { icon: 'heart-outline', tone: 'success' },
  name: () => i18n.t('help.offer.name'),
};
