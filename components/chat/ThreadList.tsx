import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { isGuest, type User } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { threadsSource } from '@/lib/api/chat';
import { ThreadRows } from './ThreadRows';

/** A guest finds people among the members of their groups. */
function peopleLink(user: User): Href {
  if (!isGuest(user)) return '/neighbours';
  const groupIds = Object.keys(user.groups);
  return groupIds.length === 1 ? `/group/${groupIds[0]}?tab=members` : '/village';
}

export function ThreadList({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const threads = useLiveList(threadsSource(user));
  const start = { label: t('chat.start'), onPress: () => router.navigate(peopleLink(user)) };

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
