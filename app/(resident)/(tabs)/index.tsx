import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoGroupsTab } from '@/components/guests/NoGroupsTab';
import { SectionTab } from '@/components/posts/SectionTab';
import { isGuest, isGuestWithoutGroups } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';

export default function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  if (isGuestWithoutGroups(user)) return <NoGroupsTab title={t('tabs.feed')} />;
  return (
    <SectionTab
      section="feed"
      empty={{
        icon: 'newspaper-outline',
        title: t('posts.empty'),
        hint: t(isGuest(user) ? 'guests.feedHint' : 'posts.emptyHint'),
      }}
    />
  );
}
