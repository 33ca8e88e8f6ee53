import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNote } from '@/components/lists/ConnectionNote';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { PushHint } from '@/components/notifications/PushHint';
import { MenuCard } from '@/components/ui/MenuCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { isGuest } from '@/domain/accounts/user';
import { wants } from '@/domain/notifications/notification';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { saveSettings } from '@/lib/api/accounts';
import { notificationPrefsSource, saveNotificationPrefs } from '@/lib/api/notifications';
import { attempt } from '@/lib/failures';
import { goBack } from '@/lib/navigation';

const CATEGORIES = [
  'chat',
  'groups',
  'events',
  'answerReminders',
  'dateReminders',
  'feed',
  'help',
  'waste',
] as const;

const ABOUT_HOME = ['help', 'waste'];

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { data: prefs, ...loading } = useLiveDocument(notificationPrefsSource(user.id));
  if (!loading.known) return <PendingScreen title={t('notifications.settings')} of={loading} />;

  const hasHome = !isGuest(user);
  return (
    <Screen title={t('notifications.settings')} onBack={goBack}>
      <ConnectionNote of={loading} />
      <ScrollBody>
        <PushHint />
        <Text tone="quiet">{t('notifications.settingsHint')}</Text>
        <MenuCard>
          {hasHome && (
            <SwitchRow
              label={t('notifications.categories.official.label')}
              hint={t('notifications.categories.official.hint')}
              value={user.wantsOfficialPosts ?? true}
              onChange={(wantsOfficialPosts) =>
                attempt(() => saveSettings(user.id, { wantsOfficialPosts }))
              }
            />
          )}
          {CATEGORIES.filter((category) => hasHome || !ABOUT_HOME.includes(category)).map(
            (category) => (
              <SwitchRow
                key={category}
                label={t(`notifications.categories.${category}.label`)}
                hint={t(`notifications.categories.${category}.hint`)}
                value={wants(prefs, category)}
                onChange={(isOn) =>
                  attempt(() => saveNotificationPrefs(user.id, { [category]: isOn }))
                }
              />
            ),
          )}
          {hasHome && (
            <SwitchRow
              label={t('notifications.categories.localPosts.label')}
              hint={t('notifications.categories.localPosts.hint')}
              value={user.wantsLocalPosts ?? false}
              onChange={(wantsLocalPosts) =>
                attempt(() => saveSettings(user.id, { wantsLocalPosts }))
              }
            />
          )}
        </MenuCard>
      </ScrollBody>
    </Screen>
  );
}
