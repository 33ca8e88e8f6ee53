import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GROUP_LOOKS } from '@/components/groups/looks';
import { TypePill } from '@/components/posts/TypePill';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import type { ItemState } from '@/domain/market/market';
import type { Post } from '@/domain/posts/post';

export function ItemBadges({ post, state }: { post: Post; state: ItemState }): ReactElement {
  const { t } = useTranslation();
  const isWanted = post.type === 'marketSeek';
  return (
    <Row wrap gap="xs">
      {post.authorGroup?.kind === 'business' && (
        <StatusPill {...GROUP_LOOKS.business} label={t('posts.business')} />
      )}
      {isWanted && <TypePill type={post.type} />}
      {state !== 'available' && (
        <StatusPill
          tone={state === 'sold' ? 'danger' : 'warm'}
          label={t(isWanted && state === 'sold' ? 'market.found' : `market.states.${state}`)}
        />
      )}
    </Row>
  );
}
