import { isOpen, withVoteMoved } from '@/domain/polls/poll';
import { posts, votes } from '../core/collections';
import type { StepContext } from '../core/jobs';
import { STEP_SIZE } from '../core/paging';

/** An open poll loses the vote, or its voter could sign up afresh and vote a second time. */
export async function eraseVotes(userId: string, { tx, now }: StepContext): Promise<boolean> {
  const cast = await tx.query(votes.of(userId).limit(STEP_SIZE));
  const subjects = await tx.getAll(cast.map(({ id }) => posts().doc(id)));
  for (const [index, vote] of cast.entries()) {
    const post = subjects[index];
    if (post?.type === 'poll' && isOpen(post, now)) {
      tx.update(posts().doc(vote.id), {
        poll: withVoteMoved(post.poll, vote.data().optionId, null),
      });
    }
    tx.delete(vote.ref);
  }
  return cast.length === STEP_SIZE;
}
