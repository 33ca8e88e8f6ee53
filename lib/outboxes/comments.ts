import { saveComment } from '@/lib/api/comments';
import { showFailure } from '@/lib/failures';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/stores/toast';
import type { Draft } from '@/lib/sync/draft';
import { Outbox } from '@/lib/sync/outbox';

export interface CommentText {
  postId: string;
  body: string;
  authorGroupId?: string | null;
  isEdit?: boolean;
}

async function send({ id, sendId, content }: Draft<CommentText>): Promise<void> {
  const { postId, body, authorGroupId } = content;
  const saved = await saveComment({ id, sendId, postId, body, authorGroupId });
  if (saved?.hidden) showToast(i18n.t('decisions.savedHidden'));
}

export const commentOutbox = new Outbox<CommentText>('comments', send);

export function commentBeingTyped(postId: string): Draft<CommentText> | undefined {
  return commentOutbox.beingTyped((comment) => comment.postId === postId);
}

/** Puts a published comment into the field. What was being typed there comes back afterwards. */
export function reopenComment({ id, postId, body }: CommentText & { id: string }): void {
  const content = { postId, body, isEdit: true };
  commentOutbox.putBack();
  commentOutbox.keepUnfinished({ id, content, pictures: [] }).catch(showFailure);
}
