import { isOpen, withVoteMoved, type Poll, type PollPost } from '@/domain/polls/poll';
import { useAccount } from '@/hooks/account/useAccount';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { useNow } from '@/hooks/ui/useNow';
import { castVote, ownVoteSource } from '@/lib/api/polls';
import { attempt } from '@/lib/failures';

interface Ballot {
  poll: Poll;
  ownOptionId: string | null;
  isClosed: boolean;
  vote: (optionId: string) => void;
}

export function useVote(post: PollPost): Ballot {
  const { poll } = post;
  const { user } = useAccount();
  const now = useNow(poll.closesAt);
  const ownVote = useLiveDocument(ownVoteSource(user.id, post.id));
  const [shown, updateOptimistically] = useOptimisticValue(
    `vote/${post.id}`,
    { poll, ownOptionId: ownVote.data?.optionId ?? null },
    (actual, expected) => actual.ownOptionId === expected.ownOptionId,
  );
  const isClosed = !isOpen(post, now);

  function vote(optionId: string): void {
    const send = (): Promise<void> => castVote(post.id, optionId);
    const counted = withVoteMoved(shown.poll, shown.ownOptionId, optionId);
    // A poll that only this phone's clock has closed still takes the vote, so the server is asked.
    void (isClosed
      ? attempt(send)
      : updateOptimistically({ poll: counted, ownOptionId: optionId }, send));
  }
  return { ...shown, isClosed, vote };
}
