import { completedPostForm, postInputOf, type PostForm } from '@/domain/posts/form';
import { savePost } from '@/lib/api/posts';
import { tellFailure } from '@/lib/failures';
import { currentAccount } from '@/lib/stores/session';
import type { Writing } from '@/lib/sync/draft';
import { Outbox } from '@/lib/sync/outbox';

export const postOutbox = new Outbox<PostForm>(
  'posts',
  ({ id, sendId, content }, imageUrls) =>
    savePost({ ...postInputOf(id, content), sendId, imageUrls }),
  (stored) => completedPostForm(stored, currentAccount().user, Date.now()),
);

/** Keeps what is being written, unless nothing has been written. */
export function keepPostDraft(writing: Writing<PostForm>): void {
  const { title, body, poll } = writing.content;
  const isBlank = [title, body, ...poll.options].join('').trim() === '';
  if (isBlank && writing.pictures.length === 0) postOutbox.discard(writing.id);
  else postOutbox.keepUnfinished(writing).catch(tellFailure);
}
