/** A notice is told only while it is true, and goes when its subject does. */
import { dequal } from 'dequal';
import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import type { User } from '@/domain/accounts/user';
import { chunksOf, MAX_ALTERNATIVES } from '@/domain/chunks';
import { groupBy } from '@/domain/groupBy';
import type { ReadByPost } from '@/domain/notifications/noticeKind';
import { kindOf } from '@/domain/notifications/noticeText';
import type { Notice, Subject } from '@/domain/notifications/notification';
import { collection, notifications } from '../core/collections';
import { enqueue, type JobKind, type StepContext } from '../core/jobs';
import { deleteSome, findAmong } from '../core/paging';
import type { Transaction } from '../core/transaction';
import { readPeople } from './recipients';

/** For a notice that is true while the document exists and has these values. */
export function subjectOf<Data>(
  { path }: DocumentReference<Data>,
  state: NoInfer<Partial<Data>> = {},
): Subject {
  return { path, state };
}

export async function stillHolds(subject: Subject | undefined): Promise<boolean> {
  if (!subject) return true;
  const stored = (await getFirestore().doc(subject.path).get()).data();
  return stored !== undefined && dequal({ ...stored, ...subject.state }, stored);
}

/** Call it on deleting or changing a subject. It takes what is no longer true off people's lists. */
export function withdrawOutdated(tx: Transaction, subject: { path: string }): void {
  tx.gather('withdrawOutdated', subject.path, (all) =>
    chunksOf(all, MAX_ALTERNATIVES).forEach((paths) => enqueue(tx, deleteOutdated, { paths })),
  );
}

export const deleteOutdated: JobKind<{ paths: string[] }> = {
  name: 'deleteOutdatedNotifications',
  async step({ paths }, { tx }) {
    const entries = await tx.query(notifications.all().where('subject.path', 'in', paths));
    for (const alike of groupBy(entries, (entry) => entry.data().subject)) {
      if (!(await stillHolds(alike[0]?.data().subject))) alike.forEach(({ ref }) => tx.delete(ref));
    }
    return null;
  },
};

export interface PersonalNotice {
  to: User;
  notice: Notice;
}

/** What is left of the notice for each of these people. Those with nothing left are left out. */
export async function recheck(
  notice: Notice,
  people: User[],
  { now }: StepContext,
): Promise<PersonalNotice[]> {
  const check = kindOf(notice).recheck;
  const postIds = postIdsIn(notice);
  if (people.length === 0) return [];
  if (!check || postIds.length === 0) return people.map((to) => ({ to, notice }));
  const remainderFor = await check.load(notice.params, readerOf(postIds), now);
  return people.flatMap((to) => {
    const remainder = remainderFor(to);
    return remainder ? [{ to, notice: { ...notice, ...remainder } as Notice }] : [];
  });
}

function readerOf(postIds: string[]): ReadByPost {
  return async <Data>(name: string) => {
    const all = collection<Data>(name)();
    const refs = postIds.map((id) => all.doc(id));
    const found = await findAmong(all, refs);
    return new Map(postIds.map((id, index) => [id, found[index]]));
  };
}

export function postIdsIn(notice: Notice): string[] {
  return [...new Set(kindOf(notice).recheck?.postIds(notice.params))];
}

const ENTRIES_A_STEP = 50;

/**
 * Takes up to 30 hidden or deleted posts off some people's lists, and tells whether there may be
 * more. An entry that names other posts too keeps those.
 */
export async function withdrawPosts(postIds: string[], context: StepContext): Promise<boolean> {
  const { tx } = context;
  const shared = await tx.query(
    notifications.all().where('postIds', 'array-contains-any', postIds).limit(ENTRIES_A_STEP),
  );
  if (shared.length === 0)
    return deleteSome(tx, [notifications.all().where('postId', 'in', postIds)]);

  await Promise.all(
    shared.map(async (entry) => {
      const reader = await readPeople(tx, [entry.ref.parent.parent?.id ?? '']);
      const [left] = await recheck(entry.data() as Notice, reader, context);
      if (!left) return tx.delete(entry.ref);
      tx.set(entry.ref, {
        ...entry.data(),
        ...left.notice,
        postIds: postIdsIn(left.notice).filter((id) => !postIds.includes(id)),
      });
    }),
  );
  return true;
}
