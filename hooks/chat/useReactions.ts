import { withReaction, type Emoji, type Message, type Reaction } from '@/domain/chat/message';
import { useAccount } from '@/hooks/account/useAccount';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { reactToMessage } from '@/lib/api/chat';

interface ReactionState {
  reactions: Reaction[];
  own: Emoji | undefined;
  react: (emoji: Emoji | null) => void;
}

export function useReactions({ id, reactions = [] }: Message): ReactionState {
  const { user } = useAccount();
  const stored = reactions.find(({ userId }) => userId === user.id)?.emoji ?? null;
  const [own, update] = useOptimisticValue(`reaction/${id}`, stored, Object.is);
  return {
    reactions: withReaction(reactions, user.id, own),
    own: own ?? undefined,
    react: (emoji) => void update(emoji, () => reactToMessage(id, emoji)),
  };
}
