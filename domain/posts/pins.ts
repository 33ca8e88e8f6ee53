import * as z from 'zod';
import type { User } from '../accounts/user';
import { contract } from '../contract';
import { id } from '../fields';
import { mayInGroup } from '../groups/roles';
import type { BasePost } from '../postBase/basePost';

export const MAX_PINS = 3;

export const pinPostCall = contract(
  'pinPost',
  z.strictObject({ postId: id, pinned: z.boolean() }),
).returning<void>();

/** The forum at whose top the post can stand: that of the one group whose members it is for. */
export function forumToPinIn({
  visibility,
  groupIds,
}: Pick<BasePost, 'visibility' | 'groupIds'>): string | undefined {
  const isForAllMembers = visibility === 'groups' || visibility === 'groupInternal';
  return isForAllMembers && groupIds.length === 1 ? groupIds[0] : undefined;
}

export function mayPin(user: User, post: BasePost): boolean {
  return post.audiences.length > 0 && mayInGroup(user, forumToPinIn(post) ?? '', 'administer');
}
