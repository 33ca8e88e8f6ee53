import type { ChatState } from '@/domain/chat/chatState';
import type { Thread } from '@/domain/chat/thread';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { useLiveList, type Live } from '@/hooks/lists/useLiveList';
import { chatStateSource, threadsSource } from '@/lib/api/chat';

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
