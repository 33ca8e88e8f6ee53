import { useStore } from 'zustand';
import { showFailure } from '@/lib/failures';
import { newId } from '@/lib/ids';
import { commentBeingTyped, commentOutbox } from '@/lib/outboxes/comments';

interface CommentDraft {
  body: string;
  isEdit: boolean;
  type: (body: string) => void;
  discard: () => void;
  send: () => void;
}

/** The comment being written under a post. It is on disk from the first letter. */
export function useCommentDraft(postId: string): CommentDraft {
  const draft = useStore(commentOutbox.store, () => commentBeingTyped(postId));
  const isEdit = draft?.content.isEdit ?? false;
  return {
    body: draft?.content.body ?? '',
    isEdit,
    type(body) {
      const id = commentBeingTyped(postId)?.id ?? newId();
      const writing = { id, content: { postId, body, isEdit }, pictures: [] };
      if (body === '' && !isEdit) commentOutbox.discard(id);
      else commentOutbox.keepUnfinished(writing).catch(showFailure);
    },
    discard: () => draft && commentOutbox.discard(draft.id),
    send: () => draft && commentOutbox.submit(draft).catch(showFailure),
  };
}
