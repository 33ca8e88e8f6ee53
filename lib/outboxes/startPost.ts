import { blankPostForm, postFormOf, type PostForm } from '@/domain/posts/form';
import { POST_TYPES } from '@/domain/posts/post';
import { postSource } from '@/lib/api/posts';
import { newId } from '@/lib/ids';
import type { ComposerParams } from '@/lib/navigation';
import { currentAccount } from '@/lib/stores/session';
import type { Writing } from '@/lib/sync/draft';
import { peekRow } from '@/lib/sync/lists';

import { postOutbox } from './posts';

/** What the composer opens with: a draft, the post on the screen behind it, or a blank form. */
export function startPost(params: ComposerParams): Writing<PostForm> {
  const { user } = currentAccount();
  const draft = postOutbox.find(params.draftId ?? params.postId ?? '');
  if (draft) return draft;

  const post = params.postId && peekRow(postSource(params.postId));
  if (post) {
    const pictures = post.imageUrls.map((url) => ({ path: null, url }));
    return { id: post.id, content: postFormOf(post, user, Date.now()), pictures };
  }

  const type = POST_TYPES.find((known) => known === params.type) ?? 'news';
  return { id: newId(), content: blankPostForm(user, type, Date.now()), pictures: [] };
}
