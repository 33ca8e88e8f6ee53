import type { User } from '@/domain/accounts/user';
import { mayInGroup } from '@/domain/groups/roles';
import { homeOfAuthor } from '@/domain/posts/addressing';
import {
  atPresentHome,
  blankPostForm,
  completedPostForm,
  isBlank,
  postFormOf,
  type PostForm,
} from '@/domain/posts/form';
import { POST_TYPES, sectionOf, type PostType } from '@/domain/posts/post';
import { postSource } from '@/lib/api/posts';
import { showFailure } from '@/lib/failures';
import { newId } from '@/lib/ids';
import type { ComposerParams } from '@/lib/navigation';
import { currentAccount } from '@/lib/stores/session';
import type { Writing } from '@/lib/sync/draft';
import { peekRow } from '@/lib/sync/lists';
import { lastAuthorIn, usualReadersOf } from './lastChoices';
import { postOutbox } from './posts';

/** What the composer opens with: a draft, the post on the screen behind it, or a blank form. */
export function startPost(params: ComposerParams): Writing<PostForm> {
  const { user } = currentAccount();
  const draft = postOutbox.find(params.draftId ?? params.postId ?? '');
  if (draft) {
    const content = completedPostForm(draft.content, user, Date.now());
    return { ...draft, content: atPresentHome(content, currentAccount()) };
  }

  const post = params.postId && peekRow(postSource(params.postId));
  if (post && post.type !== 'unknown') {
    const pictures = post.imageUrls.map((url) => ({ path: null, url }));
    const documents = post.documents?.map((one) => ({ ...one, path: null }));
    return { id: post.id, content: postFormOf(post, user, Date.now()), pictures, documents };
  }

  const type = POST_TYPES.find((known) => known === params.type) ?? POST_TYPES[0];
  const content = {
    ...blankPostForm(user, type, Date.now()),
    ...authorAndReaders(params, type, user),
  };
  return { id: newId(), content, pictures: [] };
}

function authorAndReaders(params: ComposerParams, type: PostType, user: User): Partial<PostForm> {
  const { forumOf: forumId } = params;
  if (forumId) return { forumId, visibility: 'groupInternal', groupIds: [forumId] };
  const authorGroupId = params.authorGroupId ?? lastAuthorIn(sectionOf(type), user);
  if (!authorGroupId || !mayInGroup(user, authorGroupId, 'postAsGroup')) return {};
  const municipalityId = homeOfAuthor(user, authorGroupId);
  return { authorGroupId, municipalityId, ...usualReadersOf(user, authorGroupId) };
}

/** Keeps what is being written, unless nothing has been written. */
export function keepPostDraft(writing: Writing<PostForm>): void {
  const hasFiles = writing.pictures.length > 0 || !!writing.documents?.length;
  if (isBlank(writing.content) && !hasFiles) postOutbox.discard(writing.id);
  else postOutbox.keepUnfinished(writing).catch(showFailure);
}
