import type { User } from '@/domain/accounts/user';
import { audience } from '@/domain/audiences';
import { EMPTY_THREAD, openChatCall, threadIdOf } from '@/domain/chat/thread';
import { refuseUnless } from '@/domain/refusal';

import { readByline } from '../accounts/bylines';
import { residentCall } from '../core/callable';
import { blocks, profiles } from '../core/collections';
import { transact, type Transaction } from '../core/transaction';
import { readOpenPost } from '../posts/access';
import { threads } from './collections';

/** Refuses early, and with a reason, what `mayWriteTo` in firestore.rules would refuse later. */
export const openChat = residentCall(
  openChatCall,
  ({ userId, postId = null }, { user, services }) =>
    transact(async (tx) => {
      refuseUnless(userId !== user.id, 'invalidInput', 'userId');
      const ref = threads().doc(threadIdOf.direct(user.id, userId));
      const [before, other, block] = await Promise.all([
        tx.get(ref),
        tx.get(profiles().doc(userId)),
        tx.get(blocks.of(userId).doc(user.id)),
      ]);
      refuseUnless(other?.regionId === user.regionId, 'notInRegion');
      if (postId) await refuseUnlessOpenToContact(tx, postId, userId, user);
      const isExpected = !other.directoryOptOut || postId || before?.messageCount;
      // One answer for both, so that nobody learns that they were blocked.
      refuseUnless(isExpected && !block, 'takesNoMessages');

      if (!before) {
        const userIds = [user.id, userId];
        const people = await Promise.all(userIds.map((id) => readByline(id, services)));
        const audiences = userIds.map(audience.user);
        tx.set(ref, { ...EMPTY_THREAD, id: ref.id, kind: 'direct', audiences, people, postId });
      } else if (postId || before.messageCount === 0) {
        tx.update(ref, { postId });
      }
      return { threadId: ref.id };
    }),
  { hourlyLimit: 120 },
);

async function refuseUnlessOpenToContact(
  tx: Transaction,
  postId: string,
  authorId: string,
  reader: User,
): Promise<void> {
  const post = await readOpenPost(tx, postId, reader);
  refuseUnless(post.authorUserId === authorId && post.section !== 'feed', 'forbidden');
}
