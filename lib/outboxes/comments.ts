import { saveComment } from '@/lib/api/comments';
import { showFailure } from '@/lib/failures';
import type { Draft } from '@/lib/sync/draft';
import { Outbox } from '@/lib/sync/outbox';

export interface CommentText {
  postId: string;
  body: string;
  isEdit?: boolean;
}

export const commentOutbox = new Outbox<CommentText>('comments', ({ id, sendId, content }) =>
  saveComment({ id, sendId, postId: content.postId, body: content.body }),
);

export function commentBeingTyped(postId: string): Draft<CommentText> | undefined {
  return commentOutbox.beingTyped((comment) => comment.postId === postId);
}

/** Puts a published comment into the field. What was being typed there comes back afterwards. */
export function reopenComment({ id, postId, body }: CommentText & { id: string }): void {
  const content = { postId, body, isEdit: true };
  commentOutbox.putBack();
  commentOutbox.keepUnfinished({ id, content, pictures: [] }).catch(showFailure);
}
