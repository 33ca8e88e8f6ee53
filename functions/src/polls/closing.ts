import { isOpen } from '@/domain/polls/poll';
import type { Post } from '@/domain/posts/post';
import { posts } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import type { Transaction } from '../core/transaction';
import type { SaveContext } from '../postBase/lifecycle';

export function scheduleClosing({ id, poll }: Post, { tx, before }: SaveContext): void {
  if (poll && poll.closesAt !== before?.poll?.closesAt) {
    enqueue(tx, closePoll, { postId: id }, poll.closesAt);
  }
}

/** Marks the post as closed, which a phone believes whatever its own clock says. */
export function closeIfDue(tx: Transaction, { id, poll, status }: Post, now: number): void {
  if (poll && !isOpen(poll, now) && status === 'published') {
    tx.update(posts().doc(id), { status: 'closed' });
  }
}

export const closePoll: JobKind<{ postId: string }> = {
  name: 'closePoll',
  async step({ postId }, { tx, now }) {
    const post = await tx.get(posts().doc(postId));
    if (post) closeIfDue(tx, post, now);
    return null;
  },
};
