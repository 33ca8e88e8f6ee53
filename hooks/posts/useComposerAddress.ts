import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { postLink } from '@/domain/postBase/basePost';
import type { ComposerParams } from '@/lib/navigation';
import { postOutbox } from '@/lib/outboxes/posts';

/**
 * Lets the composer survive a browser's reload. Its address names the draft as soon as there is
 * one, and an edit that has changed nothing yet returns to its post.
 */
export function useComposerAddress(id: string, { postId, draftId }: ComposerParams): void {
  const hasDraft = useStore(postOutbox.store, () => postOutbox.find(id) !== undefined);
  useFocusEffect(
    useCallback(() => {
      if (postId === id || draftId === id) return;
      if (postId) router.replace(postLink(postId));
      else if (hasDraft) router.setParams({ draftId: id });
    }, [id, postId, draftId, hasDraft]),
  );
}
