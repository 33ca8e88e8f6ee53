import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GROUP_LOOKS } from '@/components/groups/looks';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import type { MarketDetails, MarketPost } from '@/domain/market/market';
import { stateName } from '@/lib/i18n/market';
import { ITEM_TYPES } from './looks';

export function ItemBadges({
  post,
  item,
}: {
  post: MarketPost;
  item: MarketDetails;
}): ReactElement {
  const { t } = useTranslation();
  const { look, name } = ITEM_TYPES[post.type];
  return (
    <Row wrap gap="xs">
      {post.authorGroup?.kind === 'business' && (
        <StatusPill {...GROUP_LOOKS.business} label={t('posts.business')} />
      )}
      {post.type === 'marketSeek' && <StatusPill {...look} label={name()} />}
      {item.forLending && item.state !== 'lent' && (
        <StatusPill tone="teal" icon="swap-horizontal" label={t('market.forLending')} />
      )}
      {item.state !== 'available' && (
        <StatusPill
          tone={item.state === 'sold' ? 'danger' : 'warm'}
          label={stateName(post, item)}
        />
      )}
    </Row>
  );
}
