import { isOpen, withVoteMoved } from '@/domain/polls/poll';
import { posts, votes } from '../core/collections';
import { STEP_SIZE } from '../core/paging';
import type { Stage } from './stage';

/** An open poll loses the vote, or its voter could sign up afresh and vote a second time. */
export const eraseVotes: Stage = async ({ userId }, { tx, now }) => {
  const cast = await tx.query(votes.of(userId).limit(STEP_SIZE));
  const subjects = await tx.getAll(cast.map(({ id }) => posts().doc(id)));
  for (const [index, vote] of cast.entries()) {
    const poll = subjects[index]?.poll;
    if (poll && isOpen(poll, now)) {
      tx.update(posts().doc(vote.id), { poll: withVoteMoved(poll, vote.data().optionId, null) });
    }
    tx.delete(vote.ref);
  }
  return cast.length === STEP_SIZE;
};
