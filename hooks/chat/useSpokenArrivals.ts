import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Message } from '@/domain/chat/message';
import { isFoldedAway, type Thread } from '@/domain/chat/thread';
import { useAccount } from '@/hooks/account/useAccount';
import type { Live } from '@/hooks/lists/useLiveList';
import { useBlockedIds } from '@/hooks/people/useBlockedIds';
import { speak } from '@/lib/device/speech';
import { readingOf } from '@/lib/i18n/chat';

/** Speaks what others write while the chat is open, and nothing that was there before. */
export function useSpokenArrivals(thread: Thread, { rows, status }: Live<Message>): void {
  const { user } = useAccount();
  const blockedIds = useBlockedIds();
  const isFocused = useIsFocused();
  const knownUntil = useRef(Infinity);
  const newest = rows.find(
    (message) => message.authorUserId !== user.id && !isFoldedAway(thread, message, blockedIds),
  );

  useEffect(() => {
    if (status !== 'live') return;
    const hasArrived = newest && newest.createdAt > knownUntil.current;
    if (hasArrived && isFocused) speak(readingOf(newest, false));
    knownUntil.current = newest?.createdAt ?? 0;
  }, [newest, status, isFocused]);
}
