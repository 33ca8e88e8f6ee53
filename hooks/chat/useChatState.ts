import type { ChatState } from '@/domain/chat/chatState';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { chatStateSource } from '@/lib/api/chat';

const NOTHING_READ: ChatState = {};

/** Undefined until it is known. */
export function useChatState(): ChatState | undefined {
  const { data, known } = useLiveDocument(chatStateSource(useAccount().user.id));
  return known ? (data ?? NOTHING_READ) : undefined;
}
