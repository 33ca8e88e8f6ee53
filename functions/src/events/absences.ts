/** "I am away" also declines the dates that come into a person's agenda afterwards. */
import { FieldPath } from 'firebase-admin/firestore';
import { isMemberAudience, sharesAudience } from '@/domain/accounts/audiences';
import type { Absence, User } from '@/domain/accounts/user';
import { absenceAt } from '@/domain/events/absence';
import { ownEventAnswers } from '@/domain/events/answer';
import { takesAnswers } from '@/domain/events/event';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import { answersIn, withAnswer } from '@/domain/events/signUps';
import { OWN_ANSWER_LIMITS } from '@/domain/postBase/ownAnswers';
import type { Period } from '@/domain/time/days';
import { readByline } from '../core/bylines';
import { ownAnswers, posts, users } from '../core/collections';
import { enqueue, type JobKind, type StepContext } from '../core/jobs';
import type { Transaction } from '../core/transaction';
import { readSignUps } from './attendance';
import { changeSignUps } from './changeEvent';

/** Each takes several writes. */
const DATES_A_STEP = 25;

export function setAbsences(tx: Transaction, userId: string, absences: Absence[]): void {
  tx.update(users().doc(userId), { absences, hasAbsences: absences.length > 0 });
}

export const forgetPastAbsences: JobKind<{ userId: string }> = {
  name: 'forgetPastAbsences',
  async step({ userId }, { tx, now }) {
    const absences = (await tx.get(users().doc(userId)))?.absences;
    if (absences)
      setAbsences(
        tx,
        userId,
        absences.filter(({ endsAt }) => endsAt > now),
      );
    return null;
  },
};

/** Call it when a date appears, moves or gets other readers. All dates of a commit share one query. */
export function declineForAbsentMembers(tx: Transaction, post: EventPost): void {
  const audiences = post.audiences.filter(isMemberAudience);
  if (audiences.length === 0) return;
  tx.gather(`absences/${audiences}`, post.event.startsAt, async (starts) => {
    const members = users().where('audiences', 'array-contains-any', audiences);
    for (const member of await tx.query(members.where('hasAbsences', '==', true))) {
      const missed = starts.filter((start) => absenceAt(member.data(), start));
      if (missed.length === 0) continue;
      const period = { startsAt: Math.min(...missed), endsAt: Math.max(...missed) + 1 };
      enqueue(tx, declineWhileAway, { ...period, userId: member.id, audiences });
    }
  });
}

/** Call it when the person comes into the group or team of that audience. */
export function declineForNewMember(tx: Transaction, user: User, audience: string): void {
  for (const { startsAt, endsAt } of user.absences ?? []) {
    enqueue(tx, declineWhileAway, { startsAt, endsAt, userId: user.id, audiences: [audience] });
  }
}

/** The dates of these audiences that start in this period. */
interface MissedDates extends Period {
  userId: string;
  audiences: string[];
  after?: [startsAt: number, id: string];
}

export const declineWhileAway: JobKind<MissedDates> = {
  name: 'declineWhileAway',
  async step(missed, context) {
    const { tx } = context;
    const inOrder = posts()
      .where('audiences', 'array-contains-any', missed.audiences)
      .where('event.startsAt', '>=', missed.startsAt)
      .where('event.startsAt', '<', missed.endsAt)
      .orderBy('event.startsAt')
      .orderBy(FieldPath.documentId())
      .limit(DATES_A_STEP);
    const [user, own, docs] = await Promise.all([
      tx.get(users().doc(missed.userId)),
      tx.get(ownAnswers().doc(missed.userId)),
      tx.query(missed.after ? inOrder.startAfter(...missed.after) : inOrder),
    ]);
    const answerCount = Object.keys(ownEventAnswers.of(own)).length;
    if (!user || answerCount + docs.length > OWN_ANSWER_LIMITS.entries) return null;

    const dates = docs.map((doc) => doc.data()).filter(isEvent);
    await Promise.all(dates.map((post) => declineIfUnanswered(post, user, context)));
    const last = dates[DATES_A_STEP - 1];
    return last ? { ...missed, after: [last.event.startsAt, last.id] } : null;
  },
};

async function declineIfUnanswered(
  post: EventPost,
  user: User,
  { tx, services, now }: StepContext,
): Promise<void> {
  const absence = absenceAt(user, post.event.startsAt);
  const isAsked = takesAnswers(post.event, now) && sharesAudience(user.audiences, post.audiences);
  if (!absence || !isAsked) return;
  const before = await readSignUps(tx, post.id);
  if (answersIn(before).has(user.id)) return;

  // Any member can add an event, and must not learn the reason by doing so.
  const reason = post.authorGroupId && !user.suspended ? absence.reason : '';
  const signatures = [
    { ...(await readByline(user.id, services)), userId: user.id, reason, updatedAt: now },
  ];
  const after = withAnswer(before, post.event, user.id, null);
  changeSignUps(post, { before, after, signatures }, { tx, actorId: user.id, now });
}
