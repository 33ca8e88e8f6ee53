import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useChatBadge } from '@/hooks/notifications/useBadges';

export function ChatsButton(): ReactElement {
  const { t } = useTranslation();
  const unread = useChatBadge();
  return (
    <IconButton
      icon="chatbubbles-outline"
      label={t('chat.title')}
      badge={unread}
      onPress={() => router.navigate('/chat')}
    />
  );
}
