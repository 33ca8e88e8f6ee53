import { audience } from '@/domain/accounts/audiences';
import { pictureOf, type Message } from '@/domain/chat/message';
import { EMPTY_THREAD, threadIdOf } from '@/domain/chat/thread';
import { messages, threads } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { STEP_SIZE } from '../core/paging';
import type { ServerServices } from '../core/services';
import type { Transaction } from '../core/transaction';
import { discardPictures } from '../pictures/pictures';
import { hiddenMessages, readWholeMessage } from './hiddenMessages';
import { discardReactions } from './reactions';

export interface ThreadOwner {
  kind: 'group' | 'team';
  /** The id of the group or team. */
  id: string;
  groupId: string;
  name: string;
}

/** Creates the chat of a group or team, or renames it. */
export async function saveThreadOf(
  tx: Transaction,
  { kind, id, groupId, name }: ThreadOwner,
  now: number,
): Promise<void> {
  const ref = threads().doc(threadIdOf[kind](id));
  const before = await tx.get(ref);
  if (!before) {
    const audiences = [audience[kind](id)];
    tx.set(ref, { ...EMPTY_THREAD, id: ref.id, kind, audiences, name, groupId, activeAt: now });
  } else if (before.name !== name) {
    tx.update(ref, { name });
  }
}

/** Ends access at once. The messages and their pictures follow. */
export function removeThread(tx: Transaction, threadId: string): void {
  tx.delete(threads().doc(threadId));
  enqueue(tx, clearUpAfterThread, { threadId });
}

export function deleteMessage(
  tx: Transaction,
  message: Message<unknown>,
  { media }: ServerServices,
): void {
  tx.delete(messages().doc(message.id));
  if (message.hidden) tx.delete(hiddenMessages().doc(message.id));
  discardReactions(tx, message);
  const picture = pictureOf(message, media);
  if (picture) discardPictures(tx, [picture]);
}

export const clearUpAfterThread: JobKind<{ threadId: string }> = {
  name: 'clearUpAfterThread',
  async step({ threadId }, { tx, services }) {
    const docs = await tx.query(messages().where('threadId', '==', threadId).limit(STEP_SIZE));
    for (const message of docs.map((doc) => doc.data())) {
      const whole = message.hidden ? await readWholeMessage(tx, message.id) : message;
      deleteMessage(tx, whole ?? message, services);
    }
    return docs.length === STEP_SIZE ? { threadId } : null;
  },
};
