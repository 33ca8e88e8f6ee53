import { dequal } from 'dequal';
import { castVoteCall } from '@/domain/polls/calls';
import { takesVotes } from '@/domain/polls/datePoll';
import { isMultiple, isOpen, mayVote, type VotingPost } from '@/domain/polls/poll';
import {
  allowsAnswer,
  answersIn,
  ownPollAnswers,
  voterStamp,
  withAnswer,
  withVoteChanged,
  type Answers,
  type NamedVote,
} from '@/domain/polls/vote';
import { refuseUnless } from '@/domain/refusal';
import { readByline } from '../core/bylines';
import { residentCall, type ResidentContext } from '../core/callable';
import { collection, posts, votes } from '../core/collections';
import { transact, type Transaction } from '../core/transaction';
import { readOpenPost } from '../postBase/access';
import { makeRoom, setOwnAnswer } from '../postBase/ownAnswers';
import { closeIfDue } from './closing';

export const namedVotes = collection<NamedVote>('namedVotes');

export const castVote = residentCall(castVoteCall, async (input, context) => {
  const { postId, optionId } = input;
  const { user, now } = context;
  const answer = input.answer ?? 'yes';
  const voteRef = votes.of(user.id).doc(postId);
  const wasOpen = await transact(async (tx) => {
    const [post, vote] = await Promise.all([
      readOpenPost(tx, postId, user),
      tx.get(voteRef),
      makeRoom(tx, ownPollAnswers, { postIds: [postId], userId: user.id }, now),
    ]);
    refuseUnless(takesVotes(post), 'invalidInput');
    refuseUnless(mayVote(user, post), 'residentsOnly');
    const { poll } = post;
    const option = poll.options.find(({ id }) => id === optionId);
    refuseUnless(option && allowsAnswer(poll, option, answer), 'invalidInput');
    if (!isOpen(post, now)) {
      closeIfDue(tx, post, now);
      return false;
    }
    refuseUnless(!poll.named || input.named, 'pollShowsNames');

    const earlier = answersIn(vote);
    const answers = withAnswer(poll, earlier, option, answer);
    if (dequal(answers, earlier)) return true;
    tx.update(posts().doc(postId), { poll: withVoteChanged(poll, earlier, answers) });
    if (Object.keys(answers).length === 0) tx.delete(voteRef);
    else
      tx.set(voteRef, {
        postId,
        userId: user.id,
        ...(isMultiple(poll) ? { answers } : { optionId }),
      });
    setOwnAnswer(
      tx,
      ownPollAnswers,
      { postId, userId: user.id },
      { answers, endsAt: poll.closesAt },
    );
    if (poll.named) await showToReaders(tx, post, answers, context);
    return true;
  });
  refuseUnless(wasOpen, 'pollClosed');
});

async function showToReaders(
  tx: Transaction,
  { id: postId }: VotingPost,
  answers: Answers,
  { user, services }: ResidentContext,
): Promise<void> {
  const ref = namedVotes().doc(`${postId}:${user.id}`);
  if (Object.keys(answers).length === 0) return tx.delete(ref);
  const voter = voterStamp(await readByline(user.id, services));
  tx.set(ref, { id: ref.id, postId, userId: user.id, ...voter, answers });
}
