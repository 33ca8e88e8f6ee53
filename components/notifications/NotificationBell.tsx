import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotifications } from '@/hooks/useNotifications';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const { rows: unread } = useUnreadNotifications();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.title')}
      badge={unread.length}
      onPress={() => router.push('/notifications')}
    />
  );
}
