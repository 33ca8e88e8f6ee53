/** The counts in every tab's header. They load last, so that the tab's own list never waits. */
import { enquiriesWaitingFor, totalUnread } from '@/domain/chat/chatState';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList, useLiveSelector } from '@/hooks/lists/useLiveList';
import { chatStateSource, groupChatsSource } from '@/lib/api/chat';
import { unreadNotificationsSource } from '@/lib/api/notifications';
import { holdListLast } from '@/lib/sync/lists';

export function useNotificationBadge(): number {
  const { user } = useAccount();
  return useLiveSelector(
    unreadNotificationsSource(user.id),
    (unread) => unread.length,
    holdListLast,
  );
}

export function useChatBadge(): number {
  const { user } = useAccount();
  const states = useLiveList(chatStateSource(user.id), holdListLast);
  const groupChats = useLiveList(groupChatsSource(user), holdListLast);
  const [state = {}] = states.rows;
  const chats = [...groupChats.rows, ...enquiriesWaitingFor(user, state)];
  return states.known ? totalUnread(chats, state) : 0;
}
