import { FieldValue } from 'firebase-admin/firestore';
import { answerOptionsOf } from '@/domain/events/edit';
import type { EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { answersIn, NO_SIGN_UPS, type Queues } from '@/domain/events/signUps';
import { everyoneIn, type Queue } from '@/domain/participants';
import type { Shift } from '@/domain/shifts/shift';
import { ownAnswers, signUps } from '../../core/collections';
import type { Transaction } from '../../core/transaction';
import { attendance, copyAnswer } from '../../events/attendance';
import { allThanks } from '../../posts/thankPost';
import type { MigrationStep } from '../step';

type OldEvent = Omit<EventDetails, 'shifts'> &
  Queue & { helperIds: string[]; shifts: (Shift & Queue)[] };

interface OldPost extends Omit<EventPost, 'event' | 'eventWhenHidden'> {
  thankerIds?: string[];
  event?: OldEvent;
  eventWhenHidden?: OldEvent;
}

/** In version 1, a post listed everyone who attends, waits, helps or thanks. */
export const answersBesidePosts: MigrationStep = {
  name: 'answersBesidePosts',
  // Each of those people costs two writes.
  pageSize: 10,
  collections: {
    async posts(post: OldPost, { tx, ref }) {
      const { id: postId, thankerIds, event, eventWhenHidden } = post;
      if (!thankerIds) return;
      tx.update(ref, {
        thankerIds: FieldValue.delete(),
        thanksCount: thankerIds.length,
        ...(event && { event: withCounts(event) }),
        ...(eventWhenHidden && { eventWhenHidden: withCounts(eventWhenHidden) }),
      });
      for (const userId of thankerIds) {
        tx.set(allThanks().doc(`${postId}_${userId}`), { postId, userId });
        tx.upsert(ownAnswers().doc(userId), { thankedIds: FieldValue.arrayUnion(postId) });
      }
      if (event) await moveAnswers(tx, { ...post, event });
    },

    // The job that clears up after a deleted post no longer looks for these.
    async jobs({ kind, state }: { kind: string; state: { postId: string } }, { tx }) {
      if (kind !== 'clearUpAfterPost') return;
      const answers = await tx.query(attendance().where('postId', '==', state.postId));
      answers.forEach(({ ref }) => tx.delete(ref));
    },
  },
};

async function moveAnswers(tx: Transaction, post: OldPost & { event: OldEvent }): Promise<void> {
  const docs = await tx.query(attendance().where('postId', '==', post.id));
  const declines = docs.map((doc) => doc.data()).filter(({ state }) => state === 'declined');
  const lists = {
    ...NO_SIGN_UPS,
    ...queuesOf(post.event),
    declinedIds: declines.map(({ userId }) => userId),
    whenHidden: post.eventWhenHidden ? queuesOf(post.eventWhenHidden) : null,
  };
  const answers = answersIn(lists);
  if (answers.size > 0) tx.set(signUps().doc(post.id), lists);
  answers.forEach((answer, userId) => copyAnswer(tx, post, answer, { userId }));
  // What is left of a helper who withdrew says nothing.
  docs.filter((doc) => !answers.has(doc.data().userId)).forEach(({ ref }) => tx.delete(ref));
}

function queuesOf(event: OldEvent): Queues {
  const queueOf = ({ acceptedIds, waitingIds }: Queue): Queue => ({ acceptedIds, waitingIds });
  const staffed = event.shifts.filter((shift) => everyoneIn(shift).length > 0);
  const shifts = Object.fromEntries(staffed.map((shift) => [shift.id, queueOf(shift)]));
  return { ...queueOf(event), shifts };
}

function withCounts({ helperIds, shifts, ...event }: OldEvent): EventDetails {
  const counted = <Old extends Queue>({ acceptedIds, waitingIds, ...rest }: Old) => ({
    ...rest,
    waitingCount: waitingIds.length,
  });
  return { ...counted(event), ...answerOptionsOf({}), shifts: shifts.map(counted) };
}
