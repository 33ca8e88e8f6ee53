import type { ChatState } from '@/domain/chat/chatState';
import type { Thread } from '@/domain/chat/thread';
import { chatStateSource, threadsSource } from '@/lib/api/chat';

import { useAccount } from './useAccount';
import { useLiveDocument } from './useLiveDocument';
import { useLiveList, type Live } from './useLiveList';

const NOTHING_READ: ChatState = {};

/** Undefined until it is known. */
export function useChatState(): ChatState | undefined {
  const { data, known } = useLiveDocument(chatStateSource(useAccount().user.id));
  return known ? (data ?? NOTHING_READ) : undefined;
}

export function useChats(): { state: ChatState | undefined; threads: Live<Thread> } {
  const { user } = useAccount();
  return { state: useChatState(), threads: useLiveList(threadsSource(user)) };
}
