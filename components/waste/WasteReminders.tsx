import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PushHint } from '@/components/notifications/PushHint';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { wants } from '@/domain/notifications/notification';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { notificationPrefsSource, saveNotificationPrefs } from '@/lib/api/notifications';
import { attempt } from '@/lib/failures';

export function WasteReminders(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { data: prefs, known } = useLiveDocument(notificationPrefsSource(user.id));
  const isReminded = wants(prefs, 'waste');
  return (
    <>
      {known && isReminded && <PushHint />}
      <MenuCard>
        <SwitchRow
          label={t('waste.remind')}
          hint={t('notifications.categories.waste.hint')}
          value={isReminded}
          disabled={!known}
          onChange={(waste) => attempt(() => saveNotificationPrefs(user.id, { waste }))}
        />
        <MenuRow
          icon="calendar-outline"
          tone="success"
          label={t('calendars.subscription')}
          hint={t('waste.inSubscription')}
          onPress={() => router.navigate('/settings/calendar')}
        />
      </MenuCard>
    </>
  );
}
