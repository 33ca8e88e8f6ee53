import type { Comment, CommentInput } from '@/domain/comments/comment';
import type { SaveResult } from '@/domain/postBase/basePost';
import type { Source } from '@/lib/sync/source';

import { call } from './call';
import { listSource, orderedBy } from './sources';

export function commentsSource(postId: string): Source<Comment> {
  return listSource<Comment>({
    collection: 'comments',
    filters: [
      ['postId', '==', postId],
      ['hidden', '==', false],
    ],
    order: orderedBy('createdAt'),
    pageSize: 50,
  });
}

export function saveComment(input: CommentInput): Promise<SaveResult> {
  return call('saveComment', input);
}

export function deleteComment(commentId: string): Promise<void> {
  return call('deleteComment', { commentId });
}
