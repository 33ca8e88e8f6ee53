/** A draft of an edit, held against the post as it is by now. */
import { Merge, type Versions } from '@/domain/merge';
import type { PostInput } from '@/domain/posts/calls';
import { mergedPost, savedInputOf } from '@/domain/posts/edit';
import { postFormOf, postInputOf, type PostForm } from '@/domain/posts/form';
import type { KnownPost } from '@/domain/posts/post';
import { postSource } from '@/lib/api/posts';
import { currentAccount } from '@/lib/stores/session';
import { pictureUri, type DraftPicture, type Writing } from '@/lib/sync/draft';
import { peekRow } from '@/lib/sync/lists';

const addressOf = (picture: DraftPicture): string => picture.url ?? pictureUri(picture);

export function versionsOf(
  { id, content, pictures, documents = [] }: Writing<PostForm>,
  post: KnownPost,
): Versions<PostInput> {
  return {
    base: savedInputOf(content.original ?? post),
    edited: {
      ...postInputOf(id, content),
      imageUrls: pictures.map(addressOf),
      documents: documents.map((one) => ({ url: addressOf(one), name: one.name, size: one.size })),
    },
    stored: savedInputOf(post),
  };
}

/** Whether the server would refuse the edit, as far as this phone knows the post. */
export function hasKnownConflict(writing: Writing<PostForm>): boolean {
  const post = peekRow(postSource(writing.id));
  if (!post || post.type !== writing.content.original?.type) return false;
  const merge = new Merge();
  mergedPost(versionsOf(writing, post), merge);
  return merge.conflicts.length > 0;
}

/** The draft as an edit of the present post, saying what `input` says. */
export function rebased(
  { id, pictures, documents = [] }: Writing<PostForm>,
  post: KnownPost,
  input: PostInput,
): Writing<PostForm> {
  return {
    id,
    content: postFormOf(post, currentAccount().user, Date.now(), input),
    pictures: (input.imageUrls ?? []).map(
      (url) => pictures.find((picture) => addressOf(picture) === url) ?? { path: null, url },
    ),
    documents: input.documents?.map(
      (one) => documents.find((own) => addressOf(own) === one.url) ?? { ...one, path: null },
    ),
  };
}
