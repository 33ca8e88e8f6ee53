import { castVoteCall } from '@/domain/polls/calls';
import { isOpen, mayVote, withVoteMoved } from '@/domain/polls/poll';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts, votes } from '../core/collections';
import { transact } from '../core/transaction';
import { readOpenPost } from '../postBase/access';
import { closeIfDue } from './closing';

export const castVote = residentCall(castVoteCall, async ({ postId, optionId }, { user, now }) => {
  const voteRef = votes.of(user.id).doc(postId);
  const wasOpen = await transact(async (tx) => {
    const [post, earlier] = await Promise.all([readOpenPost(tx, postId, user), tx.get(voteRef)]);
    refuseUnless(post.type === 'poll', 'invalidInput');
    refuseUnless(mayVote(user, post), 'residentsOnly');
    const { poll } = post;
    refuseUnless(
      poll.options.some(({ id }) => id === optionId),
      'invalidInput',
    );
    if (!isOpen(post, now)) {
      closeIfDue(tx, post, now);
      return false;
    }
    if (earlier?.optionId !== optionId) {
      const counted = withVoteMoved(poll, earlier?.optionId ?? null, optionId);
      tx.update(posts().doc(postId), { poll: counted });
      tx.set(voteRef, { postId, userId: user.id, optionId });
    }
    return true;
  });
  refuseUnless(wasOpen, 'pollClosed');
});
