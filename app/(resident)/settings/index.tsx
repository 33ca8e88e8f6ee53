import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftsRow } from '@/components/drafts/DraftsRow';
import { FamilyRow } from '@/components/family/FamilyRow';
import { ConnectionNote } from '@/components/lists/ConnectionNote';
import { AccountMenu } from '@/components/privacy/AccountMenu';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { PrivacySettings } from '@/components/settings/PrivacySettings';
import { ProfileSettings } from '@/components/settings/ProfileSettings';
import { Button } from '@/components/ui/Button';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useOwnProfile } from '@/hooks/people/useOwnProfile';
import { goBack } from '@/lib/navigation';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const signOut = useSignOut();
  return (
    <Screen title={t('settings.title')} onBack={goBack}>
      <ConnectionNote of={profile} />
      <ScrollBody>
        <ProfileSettings />
        <FamilyRow />

        <SectionTitle>{t('settings.privacy')}</SectionTitle>
        <PrivacySettings />

        <SectionTitle>{t('settings.app')}</SectionTitle>
        <MenuCard>
          <MenuRow
            icon="notifications-outline"
            tone="warm"
            label={t('notifications.settings')}
            onPress={() => router.navigate('/settings/notifications')}
          />
          <MenuRow
            icon="calendar-outline"
            tone="success"
            label={t('calendars.subscription')}
            onPress={() => router.navigate('/settings/calendar')}
          />
          <LanguageRow />
        </MenuCard>

        <SectionTitle>{t('account.account')}</SectionTitle>
        <AccountMenu />
        <DraftsRow />

        <Button
          variant="danger"
          icon="log-out-outline"
          label={t('settings.signOut.label')}
          busy={signOut.busy}
          onPress={signOut.ask}
        />
      </ScrollBody>
    </Screen>
  );
}
