import { Timestamp } from 'firebase-admin/firestore';
import type { User } from '@/domain/accounts/user';
import { DAY } from '@/domain/durations';
import type { Notice, Notification } from '@/domain/notifications/notification';
import { notifications, users } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { pageAfter, STEP_SIZE } from '../core/paging';
import type { Transaction } from '../core/transaction';
import { readPeople, recipientOf } from './recipients';
import { sendPushes } from './sendPushes';
import { whoShouldHear } from './whoShouldHear';

const KEPT_FOR = 90 * DAY;

interface Holders {
  /** At most 30. */
  audiences: string[];
  /** Only those who have turned this on. Nobody else is even read. */
  who?: 'wantsLocalPosts';
  /** Those who are told in another way. */
  exceptIds?: string[];
  afterId?: string;
}

/** Named people, or everyone who holds one of some audiences. */
export type Recipients = { userIds: string[] } | Holders;

/** The one way to tell people something. It commits with its cause, and can never fail it. */
export function announce(tx: Transaction, notice: Notice, to: Recipients): void {
  const names = 'userIds' in to ? to.userIds.filter((id) => id !== notice.actorId) : to.audiences;
  if (names.length > 0) enqueue(tx, fanOut, { notice, to });
}

export const fanOut: JobKind<{ notice: Notice; to: Recipients }> = {
  name: 'fanOut',
  async step({ notice, to }, { tx, jobId, now, services }) {
    const { people, rest } = await nextPeople(tx, to);
    const told = await whoShouldHear(tx, people, notice);
    if (!notice.threadId) {
      const entry = listEntryOf(notice, notice.onceAs ?? jobId, now);
      told.forEach(({ id }) => tx.set(notifications.of(id).doc(entry.id), entry));
    }
    if (services.push && told.length > 0) {
      enqueue(tx, sendPushes, { notice, recipients: told.map(recipientOf), failures: 0 });
    }
    return rest && { notice, to: rest };
  },
};

/** Firestore's expiry removes it. */
function listEntryOf(
  notice: Notice,
  id: string,
  now: number,
): Notification & { expiresAt: Timestamp } {
  const expiresAt = Timestamp.fromMillis(now + KEPT_FOR);
  return { ...notice, id, read: false, createdAt: now, expiresAt };
}

async function nextPeople(
  tx: Transaction,
  to: Recipients,
): Promise<{ people: User[]; rest: Recipients | null }> {
  if ('userIds' in to) {
    const userIds = [...new Set(to.userIds)];
    const people = await readPeople(tx, userIds.splice(0, STEP_SIZE));
    return { people, rest: userIds.length > 0 ? { userIds } : null };
  }
  const holders = users().where('audiences', 'array-contains-any', to.audiences);
  const willing = to.who ? holders.where(to.who, '==', true) : holders;
  const { docs, lastId } = await pageAfter(tx, willing, to.afterId);
  return {
    people: docs.filter(({ id }) => !to.exceptIds?.includes(id)).map((doc) => doc.data()),
    rest: lastId ? { ...to, afterId: lastId } : null,
  };
}
