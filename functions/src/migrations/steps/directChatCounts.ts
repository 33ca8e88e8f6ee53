import { audience } from '@/domain/accounts/audiences';
import { withCountsOf } from '@/domain/chat/chatState';
import { chatStates, threads } from '../../core/collections';
import type { MigrationStep } from '../step';

export const directChatCounts: MigrationStep = {
  name: 'directChatCounts',
  collections: {
    async users({ deletedAt }: { deletedAt: number | null }, { tx, ref: { id } }) {
      if (deletedAt) return;
      const [state, chats] = await Promise.all([
        tx.get(chatStates().doc(id)),
        tx.query(threads().where('audiences', 'array-contains', audience.user(id))),
      ]);
      const counted = withCountsOf(
        state ?? {},
        chats.map((chat) => chat.data()),
      );
      if (chats.length > 0) tx.set(chatStates().doc(id), counted);
    },
  },
};
