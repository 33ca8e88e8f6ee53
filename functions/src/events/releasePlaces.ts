import { dequal } from 'dequal';
import type { Query } from 'firebase-admin/firestore';
import { audiencesWhenShown, sharesAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { eventStamp, type Attendance } from '@/domain/events/attendance';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import {
  answersIn,
  NO_SIGN_UPS,
  withoutFormerDependants,
  withoutPeople,
  type SignUps,
} from '@/domain/events/signUps';
import { groupBy } from '@/domain/groupBy';
import { ownAnswers, posts, signUps, users } from '../core/collections';
import { enqueue, type StepContext } from '../core/jobs';
import { pagedJob } from '../core/paging';
import type { Transaction } from '../core/transaction';
import type { AccessLoss } from '../postBase/postArea';
import { attendance, copyAnswer, deleteAnswer, readSignUps, withSignUps } from './attendance';
import { changeSignUps } from './changeEvent';

/**
 * Goes through the answers of one person, or to one event, and withdraws each whose person is gone
 * or is no longer among those the event is for. Their places and shifts go to whoever waits. The
 * other answers lose former dependants, and take the event's present times and readers.
 */
export const releasePlaces = pagedJob({
  name: 'releasePlaces',
  over(whose: AccessLoss): Query<Attendance> {
    if ('postId' in whose) return attendance().where('postId', '==', whose.postId);
    const all = attendance().where('userId', '==', whose.userId);
    return whose.groupId ? all.where('groupIds', 'array-contains', whose.groupId) : all;
  },
  async visit(docs, _, context) {
    const { tx } = context;
    const answers = docs.map((doc) => doc.data());
    const userIds = [...new Set(answers.map(({ userId }) => userId))];
    const found = await tx.getAll(userIds.map((id) => users().doc(id)));
    const people = new Map(found.flatMap((user) => (user?.phoneVerified ? [[user.id, user]] : [])));
    const byEvent = groupBy(answers, ({ postId }) => postId);
    await Promise.all(byEvent.map((toOneEvent) => releaseIn(toOneEvent, people, context)));
    // Withdrawing an answer writes to this document, which may have been erased already.
    userIds.filter((id) => !people.has(id)).forEach((id) => tx.delete(ownAnswers().doc(id)));
  },
});

/** Call it when an event is deleted, or its times or readers change. */
export function reviewAnswers(tx: Transaction, postId: string): void {
  withSignUps(tx, postId, (stored) => {
    // Creating the sign-ups makes this commit and a first answer take turns.
    if (stored === NO_SIGN_UPS) tx.set(signUps().doc(postId), stored);
    else enqueue(tx, releasePlaces, { postId });
  });
}

async function releaseIn(
  answers: Attendance[],
  people: Map<string, User>,
  { tx, now }: StepContext,
): Promise<void> {
  const { postId } = answers[0] as Attendance;
  const [post, before] = await Promise.all([tx.get(posts().doc(postId)), readSignUps(tx, postId)]);
  const userIds = answers.map(({ userId }) => userId);
  if (!isEvent(post)) return userIds.forEach((id) => deleteAnswer(tx, postId, id));

  const readers = audiencesWhenShown(post);
  const lostIds = userIds.filter((id) => !sharesAudience(people.get(id)?.audiences ?? [], readers));
  const after = userIds
    .flatMap((id) => people.get(id) ?? [])
    .reduce(withoutFormerDependants, withoutPeople(before, lostIds));
  const stale = answers.filter((answer) => !dequal(answer, { ...answer, ...eventStamp(post) }));
  if (stale.length === 0 && dequal(before, after)) return;

  restamp(tx, post, before, stale);
  changeSignUps(post, { before, after }, { tx, actorId: null, now });
}

function restamp(tx: Transaction, post: EventPost, stored: SignUps, stale: Attendance[]): void {
  // The copies rest on the sign-ups, so these must be unchanged at the commit.
  tx.set(signUps().doc(post.id), stored);
  const current = answersIn(stored);
  for (const { userId } of stale) {
    const answer = current.get(userId);
    if (answer) copyAnswer(tx, post, answer, { userId });
  }
}
