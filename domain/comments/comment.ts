import * as z from 'zod';
import type { Byline } from '../byline';
import { contract } from '../contract';
import { id, paragraphs } from '../fields';

/** `comments/{id}`: read by whoever may read its post. */
export interface Comment extends Byline {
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

/** Creates the comment, or edits it when the id exists. */
export const saveCommentCall = contract(
  'saveComment',
  z.strictObject({ id, sendId: id.nullish(), postId: id, body: commentBody }),
).returning<void>();

export type CommentInput = z.output<typeof saveCommentCall.input>;

export const deleteCommentCall = contract(
  'deleteComment',
  z.strictObject({ commentId: id }),
).returning<void>();
