import { FieldValue } from 'firebase-admin/firestore';
import { recounted, type Emoji } from '@/domain/chat/reaction';
import { reactionRef } from '../../chat/reactions';
import { ownAnswers, users } from '../../core/collections';
import type { MigrationStep } from '../step';

interface OldMessage {
  reactions?: { userId: string; emoji: Emoji }[];
}

/** A message listed who had reacted, and the job that restamps bylines erased those entries. */
export const reactionsBesideMessages: MigrationStep = {
  name: 'reactionsBesideMessages',
  pageSize: 20,
  collections: {
    async messages({ reactions }: OldMessage, { tx, ref }) {
      if (!reactions) return;
      const messageId = ref.id;
      const people = await tx.getAll(reactions.map(({ userId }) => users().doc(userId)));
      const lasting = reactions.filter((_, index) => people[index] && !people[index].deletedAt);
      for (const { userId, emoji } of lasting) {
        tx.set(reactionRef(messageId, userId), { messageId, userId, emoji });
        tx.upsert(ownAnswers().doc(userId), {
          reactions: FieldValue.arrayUnion({ messageId, emoji }),
        });
      }
      const reactionCounts = lasting.reduce(
        (counts, { emoji }) => recounted(counts, null, emoji),
        {},
      );
      tx.update(ref, { reactionCounts, reactions: FieldValue.delete() });
    },
    jobs({ kind, state }: { kind: string; state: { names?: string[] } }, { tx, ref }) {
      if (kind !== 'restampBylines' || !state.names?.includes('reactions')) return;
      // Its `afterId` may be a message's. Without one, it only repeats some of its work.
      tx.update(ref, {
        'state.names': FieldValue.arrayRemove('reactions'),
        'state.afterId': FieldValue.delete(),
      });
    },
  },
};
