import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { unreadFor } from '@/domain/chat/chatState';
import type { Thread } from '@/domain/chat/thread';
import { useAccount } from '@/hooks/account/useAccount';
import type { Loading } from '@/hooks/lists/useLiveList';
import { markAsRead } from '@/lib/api/chat';
import { inBackground } from '@/lib/failures';
import { useChatState } from './useChatState';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Keeps the read marker at the end of a thread for as long as someone has it before their eyes. */
export function useMarkAsRead(thread: Thread, messages: Loading): void {
  const { user } = useAccount();
  const hasUnread = unreadFor(user.id, thread, useChatState()) > 0;
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(onAppStateChange, () => AppState.currentState);
  const isDue = hasUnread && isFocused && appState === 'active' && messages.status === 'live';

  useEffect(() => {
    if (isDue) inBackground(markAsRead(user.id, thread.id, thread.messageCount));
  }, [isDue, user.id, thread.id, thread.messageCount]);
}
