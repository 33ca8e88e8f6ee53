import { useMemo } from 'react';
import { fullName } from '@/domain/accounts/user';
import type { Comment } from '@/domain/comments/comment';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList, type Live } from '@/hooks/lists/useLiveList';
import { useSubmittedDrafts } from '@/hooks/posts/useDrafts';
import { commentsSource } from '@/lib/api/comments';
import { commentOutbox, type CommentText } from '@/lib/outboxes/comments';
import type { Draft } from '@/lib/sync/draft';

export interface ShownComment extends Omit<Comment, 'hidden' | 'sendIds'> {
  /** Set while the comment, or an edit of it, has not reached the server. */
  draft?: Draft<CommentText>;
}

/** A post's comments, with those that the reader has submitted already among them. */
export function useComments(postId: string): Live<ShownComment> {
  const { user } = useAccount();
  const list = useLiveList(commentsSource(postId));
  const drafts = useSubmittedDrafts(commentOutbox);

  const rows = useMemo(() => {
    const byline = { authorUserId: user.id, authorName: fullName(user), authorPhotoUrl: null };
    const arrived = new Set(list.rows.flatMap((comment) => comment.sendIds));
    const byId = new Map<string, ShownComment>(list.rows.map((comment) => [comment.id, comment]));
    for (const draft of drafts) {
      const { id, content, sendId, savedAt } = draft;
      if (content.postId !== postId || arrived.has(sendId)) continue;
      const { body, authorGroupId = null } = content;
      const group = user.groups[authorGroupId ?? ''];
      const author = {
        ...byline,
        authorGroupId,
        authorGroup: group ? { portraitImageUrl: null, ...group } : null,
      };
      const base = byId.get(id) ?? {
        ...author,
        id,
        postId,
        createdAt: savedAt,
        updatedAt: savedAt,
      };
      byId.set(id, { ...base, body, draft });
    }
    return [...byId.values()];
  }, [list.rows, drafts, postId, user]);

  return { ...list, rows };
}
