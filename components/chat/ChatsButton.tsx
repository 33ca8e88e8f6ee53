import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { totalUnread } from '@/domain/chat/chatState';
import { useChats } from '@/hooks/useChats';

export function ChatsButton(): ReactElement {
  const { t } = useTranslation();
  const { state, threads } = useChats();
  return (
    <IconButton
      icon="chatbubbles-outline"
      label={t('chat.title')}
      badge={totalUnread(threads.rows, state)}
      onPress={() => router.push('/chat')}
    />
  );
}
