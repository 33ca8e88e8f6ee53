import * as z from 'zod';
import type { User } from '../accounts/user';
import type { Byline } from '../byline';
import { contract } from '../contract';
import { id, paragraphs } from '../fields';
import { mayInGroup } from '../groups/roles';
import type { BasePost, SaveResult } from '../postBase/basePost';

/** `comments/{id}`: read by whoever may read its post. */
export interface Comment extends Byline, Pick<BasePost, 'authorGroupId' | 'authorGroup'> {
  id: string;
  postId: string;
  body: string;
  hidden: boolean;
  sendIds: string[];
  createdAt: number;
  updatedAt: number;
}

export const COMMENT_LIMITS = {
  body: 1000,
  hourly: 300,
  /** The writers of this many of a post's latest comments hear of the next. */
  followed: 30,
};

export const commentBody = paragraphs(COMMENT_LIMITS.body).min(1, 'required');

/** An editor comments as an official group anywhere, and as any other on that group's own posts. */
export function groupsToCommentAs(user: User, post: Pick<BasePost, 'authorGroupId'>): string[] {
  return Object.entries(user.groups)
    .filter(([id, { officialFor }]) => officialFor || id === post.authorGroupId)
    .map(([id]) => id)
    .filter((id) => mayInGroup(user, id, 'postAsGroup'));
}

export function mayDeleteComment(
  user: User,
  comment: Pick<Comment, 'authorGroupId' | 'authorUserId'>,
): boolean {
  const { authorGroupId, authorUserId } = comment;
  return authorGroupId ? mayInGroup(user, authorGroupId, 'postAsGroup') : authorUserId === user.id;
}

/** Creates the comment, or edits it when the id exists. An edit keeps its author. */
export const saveCommentCall = contract(
  'saveComment',
  z.strictObject({
    id,
    sendId: id.nullish(),
    postId: id,
    body: commentBody,
    authorGroupId: id.nullish(),
  }),
).returning<SaveResult>();

export type CommentInput = z.output<typeof saveCommentCall.input>;

export const deleteCommentCall = contract(
  'deleteComment',
  z.strictObject({ commentId: id }),
).returning<void>();
