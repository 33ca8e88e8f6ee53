import type { User } from '@/domain/accounts/user';
import { mayInGroup } from '@/domain/groups/roles';
import { homeOfAuthor } from '@/domain/posts/addressing';
import { POST_TYPES } from '@/domain/posts/definitions';
import { atPresentHome, blankPostForm, postFormOf, type PostForm } from '@/domain/posts/form';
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
  if (draft) return { ...draft, content: atPresentHome(draft.content, currentAccount()) };

  const post = params.postId && peekRow(postSource(params.postId));
  if (post && post.type !== 'unknown') {
    const pictures = post.imageUrls.map((url) => ({ path: null, url }));
    return { id: post.id, content: postFormOf(post, user, Date.now()), pictures };
  }

  const type = POST_TYPES.find((known) => known === params.type) ?? POST_TYPES[0];
  const content = { ...blankPostForm(user, type, Date.now()), ...groupPreset(params, user) };
  return { id: newId(), content, pictures: [] };
}

function groupPreset({ authorGroupId, forumOf }: ComposerParams, user: User): Partial<PostForm> {
  if (forumOf) return { visibility: 'groupInternal', groupIds: [forumOf] };
  if (!authorGroupId || !mayInGroup(user, authorGroupId, 'postAsGroup')) return {};
  const municipalityId = homeOfAuthor(user, authorGroupId);
  return { authorGroupId, municipalityId, visibility: user.defaultVisibility };
}
