import type { Query } from 'firebase-admin/firestore';
import { audiencesWhenShown, sharesAudience } from '@/domain/accounts/audiences';
import { groupBy } from '@/domain/groupBy';
import { takesVotes, type AnyPollPost } from '@/domain/polls/datePoll';
import { isOpen } from '@/domain/polls/poll';
import {
  answersIn,
  ownPollAnswers,
  withVoteChanged,
  type Answers,
  type NamedVote,
} from '@/domain/polls/vote';
import { posts, users, votes } from '../core/collections';
import type { StepContext } from '../core/jobs';
import { pagedJob, STEP_SIZE } from '../core/paging';
import type { Transaction } from '../core/transaction';
import { setOwnAnswer } from '../postBase/ownAnswers';
import type { AccessLoss } from '../postBase/postArea';
import { namedVotes } from './castVote';

function countOut(tx: Transaction, post: AnyPollPost, withdrawn: Answers[]): void {
  const poll = withdrawn.reduce((rest, answers) => withVoteChanged(rest, answers, {}), post.poll);
  tx.update(posts().doc(post.id), { poll });
}

/** An open poll loses the vote, or its voter could sign up afresh and vote a second time. */
export async function eraseVotes(userId: string, { tx, now }: StepContext): Promise<boolean> {
  const cast = await tx.query(votes.of(userId).limit(STEP_SIZE));
  const subjects = await tx.getAll(cast.map(({ id }) => posts().doc(id)));
  for (const [index, vote] of cast.entries()) {
    const post = subjects[index];
    if (takesVotes(post) && isOpen(post, now)) countOut(tx, post, [answersIn(vote.data())]);
    tx.delete(vote.ref);
  }
  return cast.length === STEP_SIZE;
}

/**
 * An open poll that shows names loses those whom it is no longer for, who could neither come nor take
 * their answer back. A secret vote stays, since the counts would give it away as it went.
 */
export const withdrawNamedVotes = pagedJob({
  name: 'withdrawNamedVotes',
  over: (whose: AccessLoss): Query<NamedVote> =>
    'postId' in whose
      ? namedVotes().where('postId', '==', whose.postId)
      : namedVotes().where('userId', '==', whose.userId),
  async visit(docs, _, context) {
    const byPoll = groupBy(
      docs.map((doc) => doc.data()),
      ({ postId }) => postId,
    );
    await Promise.all(byPoll.map((cast) => withdrawOutsiders(cast, context)));
  },
});

async function withdrawOutsiders(cast: NamedVote[], { tx, now }: StepContext): Promise<void> {
  const post = await tx.get(posts().doc((cast[0] as NamedVote).postId));
  if (!takesVotes(post) || !isOpen(post, now)) return;
  const voters = await tx.getAll(cast.map(({ userId }) => users().doc(userId)));
  // `eraseVotes` sees to deleted accounts.
  const lost = cast.filter((_, index) => {
    const voter = voters[index];
    return voter?.phoneVerified && !sharesAudience(voter.audiences, audiencesWhenShown(post));
  });
  if (lost.length === 0) return;

  countOut(
    tx,
    post,
    lost.map(({ answers }) => answers),
  );
  for (const vote of lost) {
    tx.delete(namedVotes().doc(vote.id));
    tx.delete(votes.of(vote.userId).doc(post.id));
    setOwnAnswer(tx, ownPollAnswers, vote, null);
  }
}
