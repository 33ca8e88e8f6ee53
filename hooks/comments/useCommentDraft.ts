import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { showFailure } from '@/lib/failures';
import { newId } from '@/lib/ids';
import { commentBeingTyped, commentOutbox, type CommentText } from '@/lib/outboxes/comments';
import { mayDiscardDraft } from '@/lib/stores/dialog';

interface CommentDraft {
  body: string;
  authorGroupId: string | null;
  isEdit: boolean;
  /** It was submitted and has not been changed since, so it can simply go back. */
  isReopened: boolean;
  type: (body: string) => void;
  writeAs: (groupId: string | null) => void;
  discard: () => Promise<void>;
  send: () => void;
}

/** The comment being written under a post. It is a draft from the first letter. */
export function useCommentDraft(postId: string): CommentDraft {
  const draft = useStore(commentOutbox.store, () => commentBeingTyped(postId));
  const isReopened = draft !== undefined && draft.state !== 'unfinished';
  const isEdit = isReopened || (draft?.content.isEdit ?? false);
  useFocusEffect(useCallback(() => commentOutbox.putBack, []));

  function change(changes: Partial<CommentText>): void {
    const typed = commentBeingTyped(postId);
    const id = typed?.id ?? newId();
    const content = { postId, body: '', ...typed?.content, isEdit, ...changes };
    if (content.body === '' && !isEdit) commentOutbox.discard(id);
    else commentOutbox.keepUnfinished({ id, content, pictures: [] }).catch(showFailure);
  }

  return {
    body: draft?.content.body ?? '',
    authorGroupId: draft?.content.authorGroupId ?? null,
    isEdit,
    isReopened,
    type: (body) => change({ body }),
    writeAs: (authorGroupId) => change({ authorGroupId }),
    async discard() {
      if (draft && (await mayDiscardDraft())) commentOutbox.discard(draft.id);
    },
    send: () => draft && commentOutbox.submit(draft).catch(showFailure),
  };
}
