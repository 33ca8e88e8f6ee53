import * as z from 'zod';
import { contract } from '../contract';
import { id } from '../fields';

/** Who thanked is kept in the post, so that its card needs no second read. */
export const MAX_THANKS = 5000;

export const thankPostCall = contract(
  'thankPost',
  z.strictObject({ postId: id, thanks: z.boolean() }),
).returning<void>();

export function withThanks(thankerIds: string[], userId: string, thanks: boolean): string[] {
  return thanks ? [...new Set([...thankerIds, userId])] : thankerIds.filter((id) => id !== userId);
}
