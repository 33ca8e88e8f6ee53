import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '@/components/people/PersonRow';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { fullName } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { useOwnProfile } from '@/hooks/people/useOwnProfile';

/** The foot of the last tab, for residents and guests alike. */
export function PersonalMenu(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { data: profile } = useOwnProfile();
  return (
    <MenuCard>
      <PersonRow
        userId={user.id}
        name={fullName(user)}
        photoUrl={profile?.photoUrl}
        subtitle={t('people.viewOwn')}
      />
      <MenuRow
        icon="create-outline"
        tone="info"
        label={t('ownThings.posts')}
        onPress={() => router.navigate('/mine')}
      />
      <MenuRow
        icon="bookmark-outline"
        tone="warm"
        label={t('ownThings.saved')}
        onPress={() => router.navigate('/saved')}
      />
      {user.watchesMarket && (
        <MenuRow
          icon="notifications-outline"
          label={t('watches.title')}
          onPress={() => router.navigate('/watches')}
        />
      )}
      <MenuRow
        icon="settings-outline"
        label={t('settings.title')}
        hint={t('settings.hint')}
        onPress={() => router.navigate('/settings')}
      />
    </MenuCard>
  );
}
