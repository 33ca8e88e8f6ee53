import type { ReactElement } from 'react';
import type { PostView } from '@/components/postBase/postView';
import type { HelpPost } from '@/domain/help/definition';
import { mayManage } from '@/domain/postBase/basePost';
import { useAccount } from '@/hooks/account/useAccount';
import { i18n } from '@/lib/i18n';
import { helpOfferCard, helpSeekCard } from './card';
import { Settled } from './Settled';

export const helpSeekView: PostView<HelpPost> = {
  ...helpSeekCard,
  exampleTitle: () => i18n.t('help.seek.exampleTitle'),
  Page: HelpPage,
  summary: ({ status }) => (status === 'closed' ? i18n.t('help.settled') : undefined),
};

export const helpOfferView: PostView<HelpPost> = {
  ...helpSeekView,
  ...helpOfferCard,
  exampleTitle: () => i18n.t('help.offer.exampleTitle'),
};

function HelpPage({ post }: { post: HelpPost }): ReactElement {
  return <Settled post={post} changeable={mayManage(useAccount().user, post)} />;
}
