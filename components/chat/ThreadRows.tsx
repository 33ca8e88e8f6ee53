import type { ReactElement } from 'react';
import { LiveRows, type LiveRowsProps } from '@/components/lists/LiveRows';
import { isMuted, unreadFor } from '@/domain/chat/chatState';
import type { Thread } from '@/domain/chat/thread';
import { useAccount } from '@/hooks/account/useAccount';
import { useChatState } from '@/hooks/chat/useChatState';
import { ThreadRow } from './ThreadRow';

export function ThreadRows(props: Pick<LiveRowsProps<Thread>, 'list' | 'empty'>): ReactElement {
  const { user } = useAccount();
  const state = useChatState();
  return (
    <LiveRows
      {...props}
      skeleton="row"
      kindOf={(thread) => thread.kind}
      renderRow={(thread) => (
        <ThreadRow
          thread={thread}
          unread={unreadFor(user.id, thread, state)}
          muted={isMuted(thread.id, state)}
        />
      )}
    />
  );
}
