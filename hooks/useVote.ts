import { isOpen, withVoteMoved, type Poll } from '@/domain/polls/poll';
import type { Post } from '@/domain/posts/post';
import { castVote, ownVoteSource } from '@/lib/api/polls';
import { attempt } from '@/lib/failures';

import { useAccount } from './useAccount';
import { useLiveDocument } from './useLiveDocument';
import { useNow } from './useNow';
import { usePredicted } from './usePredicted';

interface Ballot {
  poll: Poll;
  ownOptionId: string | null;
  isClosed: boolean;
  vote: (optionId: string) => void;
}

export function useVote(post: Post, poll: Poll): Ballot {
  const { user } = useAccount();
  const now = useNow(poll.closesAt);
  const ownVote = useLiveDocument(ownVoteSource(user.id, post.id));
  const [shown, predict] = usePredicted(
    `vote/${post.id}`,
    { poll, ownOptionId: ownVote.data?.optionId ?? null },
    (actual, predicted) => actual.ownOptionId === predicted.ownOptionId,
  );
  const isClosed = post.status === 'closed' || !isOpen(poll, now);

  function vote(optionId: string): void {
    const send = (): Promise<void> => castVote(post.id, optionId);
    const counted = withVoteMoved(shown.poll, shown.ownOptionId, optionId);
    // A poll that only this phone's clock has closed still takes the vote, so the server is asked.
    void (isClosed ? attempt(send) : predict({ poll: counted, ownOptionId: optionId }, send));
  }
  return { ...shown, isClosed, vote };
}
