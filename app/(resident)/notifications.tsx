import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { PushHint } from '@/components/notifications/PushHint';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useReadOnSight } from '@/hooks/notifications/useReadOnSight';
import { notificationsSource } from '@/lib/api/notificationList';
import { goBack } from '@/lib/navigation';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const notifications = useLiveList(notificationsSource(useAccount().user.id));
  const newIds = useReadOnSight({ hasLoaded: notifications.status === 'live' });
  return (
    <Screen
      title={t('notifications.title')}
      onBack={goBack}
      actions={
        <IconButton
          icon="options-outline"
          label={t('notifications.settings')}
          onPress={() => router.navigate('/settings/notifications')}
        />
      }
    >
      <LiveRows
        list={notifications}
        skeleton="row"
        header={<PushHint />}
        renderRow={(row) => (
          <NotificationRow notification={row} isNew={!row.read || newIds.includes(row.id)} />
        )}
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.empty'),
          hint: t('notifications.emptyHint'),
        }}
      />
    </Screen>
  );
}
