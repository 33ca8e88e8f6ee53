/** Each date is answered in a commit of its own, as if the person had tapped through them. */
import { sharesAudience } from '@/domain/accounts/audiences';
import type { Absence } from '@/domain/accounts/user';
import { chunksOf } from '@/domain/chunks';
import { absencesOutside } from '@/domain/events/absence';
import {
  answerSeriesCall,
  declineSpanCall,
  endAbsenceCall,
  periodOfSpan,
  type SeriesOutcome,
} from '@/domain/events/calls';
import { EVENT_LIMITS, takesAnswers } from '@/domain/events/event';
import { isEvent } from '@/domain/events/eventPost';
import type { AttendanceState } from '@/domain/participants';
import { isRefusal, Refusal, refuseUnless } from '@/domain/refusal';
import { readOwnDates } from '../calendars/agenda';
import { readCaller, residentCall, type ResidentContext } from '../core/callable';
import { scheduleOnce } from '../core/jobs';
import { transact } from '../core/transaction';
import { forgetPastAbsences, setAbsences } from '../events/absences';
import { giveAnswer, prepareToAnswer } from '../events/answerEvent';
import { readWholeSeries } from '../events/readDates';
import { answerShift } from '../events/takeShift';
import { readOpenPost } from '../postBase/access';

const HOURLY_LIMIT = 30;
/** All of them write to the person's own answers. */
const DATES_AT_ONCE = 10;

/** A date that refuses, being closed or too small for the party, does not stop the others. */
async function answerEach<Item>(
  dates: Item[],
  answer: (date: Item) => Promise<AttendanceState>,
): Promise<SeriesOutcome> {
  const outcome = { accepted: 0, waitlisted: 0, declined: 0, refused: 0 };
  for (const some of chunksOf(dates, DATES_AT_ONCE)) {
    const results = await Promise.all(some.map((date) => answer(date).catch(asRefused)));
    results.forEach((result) => (outcome[result] += 1));
  }
  return outcome;
}

function asRefused(error: unknown): 'refused' {
  if (!(error instanceof Refusal) || isRefusal(error, 'busy', 'chooseWhoComes')) throw error;
  return 'refused';
}

export const answerSeries = residentCall(
  answerSeriesCall,
  async (input, context) => {
    const { user, now } = context;
    const dates = await transact(async (tx) => {
      const post = await readOpenPost(tx, input.postId, user);
      refuseUnless(isEvent(post) && (post.series ?? post.origin), 'invalidInput');
      return readWholeSeries(post, { tx, actorId: user.id, now });
    });
    const postIds = dates
      .filter(
        ({ event, audiences }) =>
          takesAnswers(event, now) && sharesAudience(user.audiences, audiences),
      )
      .map(({ id }) => id);
    const respondent = await prepareToAnswer(user, postIds, context);
    return answerEach(postIds, (postId) => giveAnswer({ ...input, postId }, respondent, context));
  },
  { hourlyLimit: HOURLY_LIMIT, whileSuspended: ({ going }) => !going },
);

export const declineSpan = residentCall(
  declineSpanCall,
  async ({ reason, ...span }, context) => {
    const { user, now } = context;
    const period = periodOfSpan(span);
    const dates = (await readOwnDates(user, Math.max(period.startsAt, now))).filter(
      ({ startsAt, answer, post }) =>
        startsAt >= period.startsAt &&
        startsAt < period.endsAt &&
        answer !== 'declined' &&
        !post.event.cancelled,
    );
    refuseUnless(dates.length <= EVENT_LIMITS.datesInSpan, 'spanTooLong', 'until');
    const respondent = await prepareToAnswer(
      user,
      dates.map(({ post }) => post.id),
      context,
    );

    await noteAbsence({ ...period, reason: reason ?? '' }, context);
    // Shifts first: a helper's answer is for every reader, and so takes no reason.
    const shifts = await answerEach(
      dates.flatMap(({ post, shift }) => (shift ? { postId: post.id, shiftId: shift.id } : [])),
      (shift) => answerShift({ ...shift, taking: false }, respondent, now),
    );
    const events = await answerEach(
      dates.filter(({ shift }) => !shift),
      ({ post }) => giveAnswer({ postId: post.id, going: false, reason }, respondent, context),
    );
    return { declinedCount: shifts.declined + events.declined };
  },
  { hourlyLimit: HOURLY_LIMIT, whileSuspended: true },
);

function noteAbsence(absence: Absence, context: ResidentContext): Promise<void> {
  return transact(async (tx) => {
    const user = await readCaller(tx, context);
    const absences = [...absencesOutside(user, absence), absence];
    refuseUnless(absences.length <= EVENT_LIMITS.absences, 'tooMany');
    setAbsences(
      tx,
      user.id,
      absences.sort((one, other) => one.startsAt - other.startsAt),
    );
    scheduleOnce(tx, forgetPastAbsences, { userId: user.id }, absence.endsAt);
  });
}

export const endAbsence = residentCall(
  endAbsenceCall,
  (span, context) =>
    transact(async (tx) => {
      const user = await readCaller(tx, context);
      setAbsences(tx, user.id, absencesOutside(user, periodOfSpan(span)));
    }),
  { whileSuspended: true },
);
