import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { isGuest } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { useOwnProfile } from '@/hooks/people/useOwnProfile';
import { saveProfile } from '@/lib/api/people';
import { attempt } from '@/lib/failures';
import { VisibilityRow } from './VisibilityRow';

export function PrivacySettings(): ReactElement {
  const { t } = useTranslation();
  const { data: profile } = useOwnProfile();
  const hasHome = !isGuest(useAccount().user);
  return (
    <MenuCard>
      {hasHome && profile && (
        <SwitchRow
          label={t('onboarding.rules.directory')}
          hint={t('onboarding.rules.directoryHint')}
          value={!profile.directoryOptOut}
          onChange={(isListed) =>
            attempt(() => saveProfile(profile.id, { directoryOptOut: !isListed }))
          }
        />
      )}
      {hasHome && <VisibilityRow />}
      <MenuRow
        icon="ban-outline"
        tone="neutral"
        label={t('settings.blocked.title')}
        onPress={() => router.navigate('/settings/blocked')}
      />
    </MenuCard>
  );
}
