import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { fullName, type Profile } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/useAccount';
import { useBlock } from '@/hooks/useBlock';

/** The main thing to do on a profile. */
export function ProfileActions({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { isBlocked, label, toggle } = useBlock(profile.id, fullName(profile));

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
  if (isBlocked) {
    return (
      <Banner
        tone="neutral"
        icon="ban-outline"
        title={t('people.blocked')}
        action={{ label, onPress: toggle }}
      />
    );
  }
  return null;
}
