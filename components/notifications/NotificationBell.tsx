import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useNotificationBadge } from '@/hooks/notifications/useBadges';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const unread = useNotificationBadge();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.title')}
      badge={unread}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
