import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GROUP_LOOKS } from '@/components/groups/looks';
import { TypePill } from '@/components/posts/TypePill';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import type { MarketDetails } from '@/domain/market/market';
import type { Post } from '@/domain/posts/post';

import { stateName } from './wording';

export function ItemBadges({ post, item }: { post: Post; item: MarketDetails }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {post.authorGroup?.kind === 'business' && (
        <StatusPill {...GROUP_LOOKS.business} label={t('posts.business')} />
      )}
      {post.type === 'marketSeek' && <TypePill type={post.type} />}
      {item.state !== 'available' && (
        <StatusPill
          tone={item.state === 'sold' ? 'danger' : 'warm'}
          label={stateName(post, item)}
        />
      )}
    </Row>
  );
}
