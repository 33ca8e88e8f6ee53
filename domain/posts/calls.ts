import * as z from 'zod';
import { contract } from '../contract';
import { id } from '../fields';
import type { SaveResult } from '../postBase/basePost';
import { baseInput } from '../postBase/input';
import { TYPE_FIELDS } from './definitions';
import { POST_TYPES, type Post } from './post';

const postVersion = baseInput.extend({ type: z.enum(POST_TYPES), ...TYPE_FIELDS });

export const postInput = postVersion.extend({
  /** The post as its editor saw it. Only what differs from it is changed. */
  base: postVersion.nullish(),
});

export type PostInput = z.output<typeof postInput>;

/** Creates the post, or edits it when the id exists. */
export const savePostCall = contract('savePost', postInput).returning<SaveResult>();

export const deletePostCall = contract(
  'deletePost',
  z.strictObject({ postId: id }),
).returning<void>();

/** Sets a state that the post's type knows, such as "sold". */
export const markPostCall = contract(
  'markPost',
  z.strictObject({ postId: id, mark: id }),
).returning<void>();

/** The top of the caller's feed, for a browser that has not loaded Firestore yet. */
export const firstPostsCall = contract('firstPosts', z.strictObject({})).returning<Post[]>();
