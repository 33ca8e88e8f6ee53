import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTab } from '@/components/posts/SectionTab';

export default function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionTab
      section="feed"
      empty={{ icon: 'newspaper-outline', title: t('posts.empty'), hint: t('posts.emptyHint') }}
    />
  );
}
