import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { isGuest } from '@/domain/accounts/user';
import { isMuted, unreadIn } from '@/domain/chat/chatState';
import { useAccount } from '@/hooks/account/useAccount';
import { useChats } from '@/hooks/chat/useChats';
import { ThreadRow } from './ThreadRow';

export function ThreadList({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { state, threads } = useChats();
  // A guest finds people among the members of their groups.
  const people = isGuest(useAccount().user) ? '/village' : '/neighbours';
  const start = { label: t('chat.start'), onPress: () => router.navigate(people) };

  return (
    <Screen
      title={t('chat.title')}
      onBack={onBack}
      actions={<IconButton icon="create-outline" {...start} />}
    >
      <LiveRows
        list={threads}
        skeleton="row"
        renderRow={(thread) => (
          <ThreadRow
            thread={thread}
            unread={unreadIn(thread, state)}
            muted={isMuted(thread.id, state)}
          />
        )}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('chat.empty'),
          hint: t('chat.emptyHint'),
          action: start,
        }}
      />
    </Screen>
  );
}
