import { isOpen, type PollPost } from '@/domain/polls/poll';
import { posts } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import type { Transaction } from '../core/transaction';
import type { SaveContext } from '../postBase/postArea';

export function scheduleClosing(
  { id, poll }: PollPost,
  { tx, before }: SaveContext<PollPost>,
): void {
  if (poll.closesAt !== before?.poll?.closesAt) {
    enqueue(tx, closePoll, { postId: id }, poll.closesAt);
  }
}

/** Marks the post as closed, which a phone believes whatever its own clock says. */
export function closeIfDue(tx: Transaction, { id, poll, status }: PollPost, now: number): void {
  if (!isOpen(poll, now) && status === 'published') {
    tx.update(posts().doc(id), { status: 'closed' });
  }
}

export const closePoll: JobKind<{ postId: string }> = {
  name: 'closePoll',
  async step({ postId }, { tx, now }) {
    const post = await tx.get(posts().doc(postId));
    if (post?.type === 'poll') closeIfDue(tx, post, now);
    return null;
  },
};
