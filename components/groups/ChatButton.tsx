import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { threadIdOf, threadLink } from '@/domain/chat/thread';

export function ChatButton({ of, id }: { of: 'group' | 'team'; id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chatbubbles-outline"
      label={t(of === 'group' ? 'groups.page.chat' : 'teams.chat')}
      onPress={() => router.navigate(threadLink(threadIdOf[of](id)))}
    />
  );
}
