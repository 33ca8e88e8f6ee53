import { takesVotes } from '@/domain/polls/datePoll';
import { isOpen } from '@/domain/polls/poll';
import { answersIn, withVoteChanged } from '@/domain/polls/vote';
import { posts, votes } from '../core/collections';
import type { StepContext } from '../core/jobs';
import { STEP_SIZE } from '../core/paging';

/** An open poll loses the vote, or its voter could sign up afresh and vote a second time. */
export async function eraseVotes(userId: string, { tx, now }: StepContext): Promise<boolean> {
  const cast = await tx.query(votes.of(userId).limit(STEP_SIZE));
  const subjects = await tx.getAll(cast.map(({ id }) => posts().doc(id)));
  for (const [index, vote] of cast.entries()) {
    const post = subjects[index];
    if (takesVotes(post) && isOpen(post, now)) {
      tx.update(posts().doc(vote.id), {
        poll: withVoteChanged(post.poll, answersIn(vote.data()), {}),
      });
    }
    tx.delete(vote.ref);
  }
  return cast.length === STEP_SIZE;
}
