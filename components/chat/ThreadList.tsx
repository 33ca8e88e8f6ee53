import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { isGuest } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { threadsSource } from '@/lib/api/chat';
import { ThreadRows } from './ThreadRows';

export function ThreadList({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const threads = useLiveList(threadsSource(user));
  // A guest finds people among the members of their groups.
  const people = isGuest(user) ? '/village' : '/neighbours';
  const start = { label: t('chat.start'), onPress: () => router.navigate(people) };

  return (
    <Screen
      title={t('chat.title')}
      onBack={onBack}
      actions={<IconButton icon="create-outline" {...start} />}
    >
      <ThreadRows
        list={threads}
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
