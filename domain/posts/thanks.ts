import * as z from 'zod';
import { contract } from '../contract';
import { id } from '../fields';

/** `thanks/{postId}_{userId}`. Only the server reads it, and the post holds the count. */
export interface Thanks {
  postId: string;
  userId: string;
}

export const thankPostCall = contract(
  'thankPost',
  z.strictObject({ postId: id, thanks: z.boolean() }),
).returning<void>();
