import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/StatusPill';
import type { PostType } from '@/domain/posts/post';

import { POST_LOOKS } from './looks';

export function TypePill({ type }: { type: PostType }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill {...POST_LOOKS[type]} label={t(`posts.types.${type}`)} />;
}
