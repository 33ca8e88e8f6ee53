import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '@/components/chat/MessageButton';
import { Button } from '@/components/ui/Button';
import { fullName, type Profile } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { UnlessBlocked } from './UnlessBlocked';

/** The main thing to do on a profile. */
export function ProfileActions({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();

  if (profile.id === user.id) {
    return (
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('people.editProfile')}
        onPress={() => router.dismissTo('/settings')}
      />
    );
  }
  return (
    <UnlessBlocked userId={profile.id} name={fullName(profile)}>
      <MessageButton userId={profile.id} />
    </UnlessBlocked>
  );
}
