import { takesVotes, type AnyPollPost } from '@/domain/polls/datePoll';
import { isOpen } from '@/domain/polls/poll';
import { posts } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import type { Transaction } from '../core/transaction';
import type { SaveContext } from '../postBase/postArea';

export function scheduleClosing(
  { id, poll }: AnyPollPost,
  { tx, before }: SaveContext<AnyPollPost>,
): void {
  if (poll.closesAt !== before?.poll?.closesAt) {
    enqueue(tx, closePoll, { postId: id }, poll.closesAt);
  }
}

/** Marks the post as closed, which makes its result final whatever any clock says. */
export function closeIfDue(tx: Transaction, post: AnyPollPost, now: number): void {
  if (!isOpen(post, now) && post.status === 'published') {
    tx.update(posts().doc(post.id), { status: 'closed' });
  }
}

export const closePoll: JobKind<{ postId: string }> = {
  name: 'closePoll',
  async step({ postId }, { tx, now }) {
    const post = await tx.get(posts().doc(postId));
    if (takesVotes(post)) closeIfDue(tx, post, now);
    return null;
  },
};
