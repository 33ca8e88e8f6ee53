import { Timestamp } from 'firebase-admin/firestore';
import { sharesAudience } from '@/domain/accounts/audiences';
import { hearsOfficialPostsOf, type User } from '@/domain/accounts/user';
import { DAY } from '@/domain/durations';
import type { Notice, Notification } from '@/domain/notifications/notification';
import { notifications, users } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { pageAfter, STEP_SIZE } from '../core/paging';
import type { Transaction } from '../core/transaction';
import { countReach } from './reach';
import { readPeople, whoShouldHear } from './recipients';
import { pushAfterCommit } from './sendPushes';
import { postIdsIn, recheck, stillHolds } from './subjects';

const KEPT_FOR = 90 * DAY;

interface Holders {
  /** At most 30. */
  audiences: string[];
  /** Only those who have turned this on. Nobody else is even read. */
  who?: 'wantsLocalPosts';
  /** Those who are told in another way. */
  exceptIds?: string[];
  /** Only those who hear, or only those who do not hear, this municipality's official posts. */
  official?: { municipalityId: string; hears: boolean };
  afterId?: string;
}

interface Named {
  userIds: string[];
  /** Holders of these are told in another way. */
  exceptAudiences?: string[];
}

/** Named people, or everyone who holds one of some audiences. */
export type Recipients = Named | Holders;

/** The one way to tell people something. It commits with its cause, and can never fail it. */
export function announce(tx: Transaction, notice: Notice, to: Recipients): void {
  const names = 'userIds' in to ? to.userIds.filter((id) => id !== notice.actorId) : to.audiences;
  if (names.length > 0) enqueue(tx, fanOut, { notice, to });
}

export const fanOut: JobKind<{ notice: Notice; to: Recipients }> = {
  name: 'fanOut',
  async step({ notice, to }, context) {
    const { tx, jobId, now } = context;
    const [holds, { people, rest }] = await Promise.all([
      stillHolds(notice.subject),
      nextPeople(tx, to),
    ]);
    if (!holds) return null;
    const told = await recheck(notice, await whoShouldHear(tx, people, notice), context);
    if (!notice.threadId) {
      const id = notice.onceAs ?? jobId;
      // Of two jobs with the same `onceAs`, the later one conflicts here and looks again.
      const write = notice.onceAs ? 'create' : 'set';
      told.forEach((one) =>
        tx[write](notifications.of(one.to.id).doc(id), listEntryOf(one.notice, id, now)),
      );
    }
    pushAfterCommit({ noticeId: jobId, notice, failures: 0 }, told, context);
    countReach(tx, notice, 'residents', told.length);
    return rest && { notice, to: rest };
  },
};

/** Firestore's expiry removes it. */
function listEntryOf(
  { pushUntil, quietAtNight, broadcastId, ...notice }: Notice,
  id: string,
  now: number,
): Notification & { expiresAt: Timestamp } {
  const postIds = postIdsIn(notice as Notice);
  const expiresAt = Timestamp.fromMillis(now + KEPT_FOR);
  return {
    ...notice,
    ...(postIds.length > 1 && { postIds }),
    id,
    read: false,
    createdAt: now,
    expiresAt,
  };
}

async function nextPeople(
  tx: Transaction,
  to: Recipients,
): Promise<{ people: User[]; rest: Recipients | null }> {
  if ('userIds' in to) {
    const userIds = [...new Set(to.userIds)];
    const people = await readPeople(tx, userIds.splice(0, STEP_SIZE));
    return {
      people: people.filter(
        ({ audiences }) => !sharesAudience(audiences, to.exceptAudiences ?? []),
      ),
      rest: userIds.length > 0 ? { ...to, userIds } : null,
    };
  }
  const holders = users().where('audiences', 'array-contains-any', to.audiences);
  const willing = to.who ? holders.where(to.who, '==', true) : holders;
  const { docs, lastId } = await pageAfter(tx, willing, to.afterId);
  return {
    people: docs.map((doc) => doc.data()).filter((user) => isAddressed(user, to)),
    rest: lastId ? { ...to, afterId: lastId } : null,
  };
}

function isAddressed(user: User, { exceptIds, official }: Holders): boolean {
  if (exceptIds?.includes(user.id)) return false;
  return !official || hearsOfficialPostsOf(user, official.municipalityId) === official.hears;
}
