import { dequal } from 'dequal';
import type { VoteAnswer } from '@/domain/polls/calls';
import { isOpen, type PollOption, type VotingPost } from '@/domain/polls/poll';
import { ownPollAnswers, withAnswer, withVoteChanged, type Answers } from '@/domain/polls/vote';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { useOwnAnswers } from '@/hooks/posts/useOwnAnswers';
import { useNow } from '@/hooks/ui/useNow';
import { castVote } from '@/lib/api/polls';
import { attempt } from '@/lib/failures';

interface Ballot<P extends VotingPost> {
  poll: P['poll'];
  ownAnswers: Answers;
  isClosed: boolean;
  vote: (option: PollOption, answer: VoteAnswer) => void;
}

export function useVote<P extends VotingPost>(post: P): Ballot<P> {
  const { poll } = post;
  const now = useNow(poll.closesAt);
  const ownVote = useOwnAnswers((own) => ownPollAnswers.of(own)[post.id]?.answers ?? {});
  const [shown, updateOptimistically] = useOptimisticValue(
    `vote/${post.id}`,
    { poll, ownAnswers: ownVote },
    (actual, expected) => dequal(actual.ownAnswers, expected.ownAnswers),
  );
  const isClosed = !isOpen(post, now);

  function vote(option: PollOption, answer: VoteAnswer): void {
    const send = (): Promise<void> =>
      castVote({ postId: post.id, optionId: option.id, answer, named: shown.poll.named });
    const ownAnswers = withAnswer(shown.poll, shown.ownAnswers, option, answer);
    const counted = withVoteChanged(shown.poll, shown.ownAnswers, ownAnswers);
    // A poll that only this phone's clock has closed still takes the vote, so the server is asked.
    void (isClosed ? attempt(send) : updateOptimistically({ poll: counted, ownAnswers }, send));
  }
  return { ...shown, isClosed, vote };
}
