import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { showFailure } from '@/lib/failures';
import { newId } from '@/lib/ids';
import { commentBeingTyped, commentOutbox } from '@/lib/outboxes/comments';
import { mayDiscardDraft } from '@/lib/stores/dialog';

interface CommentDraft {
  body: string;
  isEdit: boolean;
  /** It was submitted and has not been changed since, so it can simply go back. */
  isReopened: boolean;
  type: (body: string) => void;
  discard: () => Promise<void>;
  send: () => void;
}

/** The comment being written under a post. It is a draft from the first letter. */
export function useCommentDraft(postId: string): CommentDraft {
  const draft = useStore(commentOutbox.store, () => commentBeingTyped(postId));
  const isReopened = draft !== undefined && draft.state !== 'unfinished';
  const isEdit = isReopened || (draft?.content.isEdit ?? false);
  useFocusEffect(useCallback(() => commentOutbox.putBack, []));

  return {
    body: draft?.content.body ?? '',
    isEdit,
    isReopened,
    type(body) {
      const id = commentBeingTyped(postId)?.id ?? newId();
      const writing = { id, content: { postId, body, isEdit }, pictures: [] };
      if (body === '' && !isEdit) commentOutbox.discard(id);
      else commentOutbox.keepUnfinished(writing).catch(showFailure);
    },
    async discard() {
      if (draft && (await mayDiscardDraft())) commentOutbox.discard(draft.id);
    },
    send: () => draft && commentOutbox.submit(draft).catch(showFailure),
  };
}
