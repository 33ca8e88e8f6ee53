import { dequal } from 'dequal';
import type { Message } from '@/domain/chat/message';
import { recounted, type Emoji, type ReactionCounts } from '@/domain/chat/reaction';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { useOwnAnswers } from '@/hooks/posts/useOwnAnswers';
import { reactToMessage } from '@/lib/api/chat';

interface ReactionState {
  counts: ReactionCounts;
  own: string | null;
  react: (emoji: Emoji | null) => void;
}

export function useReactions({ id, reactionCounts = {} }: Message): ReactionState {
  const given = useOwnAnswers(({ reactions }) =>
    reactions?.find(({ messageId }) => messageId === id),
  );
  const stored = { counts: reactionCounts, own: given?.emoji ?? null };
  const [{ counts, own }, update] = useOptimisticValue(`reaction/${id}`, stored, dequal);

  function react(emoji: Emoji | null): void {
    const expected = { counts: recounted(counts, own, emoji), own: emoji };
    void update(expected, () => reactToMessage(id, emoji));
  }

  return { counts, own, react };
}
