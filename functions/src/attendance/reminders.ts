import { FieldPath } from 'firebase-admin/firestore';
import { DAY } from '@/domain/durations';
import {
  EVENT_LIMITS,
  expectsEveryone,
  isOver,
  isPastAnswerBy,
  lastDayToAnswer,
} from '@/domain/events/event';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import { remindUnansweredCall } from '@/domain/events/rollCall';
import { earliestEventEnd, timesOfShift } from '@/domain/events/shiftTimes';
import { queueOfShift } from '@/domain/events/signUps';
import { eveningBefore } from '@/domain/notifications/timing';
import { isShown } from '@/domain/postBase/basePost';
import { refuseUnless } from '@/domain/refusal';
import { SHIFT_LIMITS } from '@/domain/shifts/shift';
import { dayOf, type Period } from '@/domain/time/days';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { countUse } from '../core/rateLimit';
import type { ServerServices } from '../core/services';
import { transact, type Transaction } from '../core/transaction';
import { announceToAgendas, announceToPeople } from '../events/announceDates';
import { readSignUps, readSilentIds } from '../events/attendance';
import { dateOf } from '../events/notices';
import { dateOfShift } from '../events/shiftNotices';
import type { ChangeContext } from '../postBase/postArea';
import { readOrganised } from './rollCall';

/** Before the event, or before the last day to answer it. */
const DAYS_TO_ANSWER = 2;
const EVENTS_A_STEP = 50;

function isFirstToday(tx: Transaction, what: string, now: number): Promise<boolean> {
  return countUse(tx, [{ key: `${what}/${dayOf(now)}`, limit: 1, period: 2 * DAY }], now);
}

export const remindUnanswered = residentCall(remindUnansweredCall, ({ postId }, { user, now }) =>
  transact(async (tx) => {
    const { post, signUps } = await readOrganised(tx, postId, user);
    refuseUnless(isShown(post), 'forbidden');
    refuseUnless(!post.event.cancelled, 'eventCancelled');
    refuseUnless(!isOver(post.event, now), 'eventOver');
    refuseUnless(!isPastAnswerBy(post.event, now), 'answersClosed');
    if (expectsEveryone(post.event)) return { remindedCount: 0 };
    refuseUnless(await isFirstToday(tx, `remind/${postId}`, now), 'remindedToday');
    const userIds = (await readSilentIds(tx, post, signUps)).filter((id) => id !== user.id);
    const change = { post, date: dateOf(post, post.event), userIds };
    announceToPeople('answerMissing', change, { tx, actorId: user.id, now });
    return { remindedCount: userIds.length };
  }),
);

/** One job an evening looks at the events as they are then, so no edit has a reminder to move. */
export async function startEveningReminders(services: ServerServices): Promise<void> {
  const now = services.now();
  if (now < eveningBefore(dayOf(now, 1))) return;
  await transact(async (tx) => {
    if (await isFirstToday(tx, 'eveningReminders', now))
      enqueue(tx, remindOfDates, { today: dayOf(now) });
  });
}

interface Evening {
  today: number;
  after?: [endsAt: number, startsAt: number, id: string];
}

export const remindOfDates: JobKind<Evening> = {
  name: 'remindOfDates',
  async step({ today, after }, { tx, now }) {
    // After an outage, it is too late for that evening.
    if (dayOf(now) !== today) return null;
    const horizon = Math.max(
      SHIFT_LIMITS.daysAround + 1,
      EVENT_LIMITS.answerDaysBefore + DAYS_TO_ANSWER,
    );
    const near = posts()
      .where('event.endsAt', '>', earliestEventEnd(today))
      .where('event.startsAt', '<', dayOf(today, horizon + 1))
      .orderBy('event.endsAt')
      .orderBy('event.startsAt')
      .orderBy(FieldPath.documentId())
      .limit(EVENTS_A_STEP);
    const docs = await tx.query(after ? near.startAfter(...after) : near);
    const events = docs.map((doc) => doc.data()).filter(isEvent);
    const standing = events.filter((post) => isShown(post) && !post.event.cancelled);
    await Promise.all(standing.map((post) => remindOf(post, { tx, actorId: null, now })));
    const last = events[EVENTS_A_STEP - 1];
    return last ? { today, after: [last.event.endsAt, last.event.startsAt, last.id] } : null;
  },
};

async function remindOf(post: EventPost, context: ChangeContext): Promise<void> {
  const { tx, now } = context;
  const { event } = post;
  const isTomorrow = ({ startsAt }: Period): boolean => dayOf(startsAt) === dayOf(now, 1);
  const shifts = event.shifts.filter((shift) => isTomorrow(timesOfShift(event, shift)));
  const lastDay = lastDayToAnswer(event) ?? dayOf(event.startsAt);
  const wantsAnswers = lastDay === dayOf(now, DAYS_TO_ANSWER) && !expectsEveryone(event);
  if (!wantsAnswers && !isTomorrow(event) && shifts.length === 0) return;

  const signUps = await readSignUps(tx, post.id);
  const date = dateOf(post, event);
  // Members are not read here. The fan-out reads them, and checks each one's answer.
  if (wantsAnswers && (await isFirstToday(tx, `remind/${post.id}`, now))) {
    announceToAgendas('answerMissing', { post, date, userIds: [] }, context);
  }
  if (isTomorrow(event)) {
    const announceTo = expectsEveryone(event) ? announceToAgendas : announceToPeople;
    announceTo('dateTomorrow', { post, date, userIds: signUps.acceptedIds }, context);
  }
  for (const shift of shifts) {
    const { acceptedIds: userIds } = queueOfShift(signUps, shift.id);
    announceToPeople(
      'dateTomorrow',
      { post, date: dateOfShift(post, event, shift), userIds },
      context,
    );
  }
}
