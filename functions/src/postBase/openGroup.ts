import { forumOf } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { groups } from '../core/collections';
import type { Transaction } from '../core/transaction';

/** Closing a group clears its posts away once, so none may commit after the closing. */
export async function requireOpenGroup(
  tx: Transaction,
  groupId: string | undefined,
): Promise<void> {
  if (!groupId) return;
  refuseUnless(await tx.get(groups().doc(groupId)), 'notFound');
  tx.touch(groups().doc(groupId));
}

/** The group whose closing removes the post: its author, or the one in whose forum it stands. */
export function owningGroupId(post: Post): string | undefined {
  return post.authorGroupId ?? forumOf(post);
}

/** A closed group's posts remain until a job has deleted them, and must reach nobody new meanwhile. */
export async function isOpenGroup(groupId: string | null): Promise<boolean> {
  return groupId !== null && (await groups().doc(groupId).get()).exists;
}
