import { FieldPath } from 'firebase-admin/firestore';
import { isShown, mayRead } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { notifications, posts, users } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { STEP_SIZE } from '../core/paging';
import type { Transaction } from '../core/transaction';

/** After a post's readers or title have changed: former readers lose its notices, and the others' are corrected. */
export const reviewNotifications: JobKind<{
  postId: string;
  oldTitle?: string;
  afterPath?: string;
}> = {
  name: 'reviewNotifications',
  async step(state, { tx }) {
    const { postId, oldTitle, afterPath } = state;
    const inOrder = notifications
      .all()
      .where('postId', '==', postId)
      .orderBy(FieldPath.documentId())
      .limit(STEP_SIZE);
    const entries = await tx.query(afterPath ? inOrder.startAfter(afterPath) : inOrder);
    const post = entries.length > 0 && (await tx.get(posts().doc(postId)));
    if (!post) return null;

    const readers = await tx.getAll(
      entries.map(({ ref }) => users().doc(ref.parent.parent?.id ?? '')),
    );
    for (const [index, entry] of entries.entries()) {
      const reader = readers[index];
      if (reader && !mayRead(reader, post)) tx.delete(entry.ref);
      else if (entry.data().detail === oldTitle) tx.update(entry.ref, { detail: post.title });
    }
    const last = entries[STEP_SIZE - 1];
    return last ? { ...state, afterPath: last.ref.path } : null;
  },
};

export function reviewNotificationsAfterEdit(tx: Transaction, before: Post, post: Post): void {
  const retitled = post.title !== before.title && { oldTitle: before.title };
  const losesReaders = before.audiences.some((key) => !post.audiences.includes(key));
  if (isShown(post) && (retitled || losesReaders))
    enqueue(tx, reviewNotifications, { postId: post.id, ...retitled });
}
