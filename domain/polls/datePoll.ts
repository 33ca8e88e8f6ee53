import type { User } from '../accounts/user';
import { HOUR } from '../durations';
import { isShown, mayManage, type BasePost } from '../postBase/basePost';
import { refuseUnless } from '../refusal';
import { dayOf, type Period } from '../time/days';
import { movedToDay, periodOn } from '../time/wallClock';
import type { DatePollInput } from './calls';
import { countVoters, isOpen, type Poll, type PollOption, type PollPost } from './poll';

const USUAL_START = 19 * HOUR;

export interface DateOption extends Required<PollOption> {
  startsAt: number;
}

/** It closes when a date is chosen, or else when its last date begins. */
export interface DatePoll extends Poll<DateOption> {
  place: string;
  /** 0 leaves the end open. */
  duration: number;
  chosen: { optionId: string; eventId: string } | null;
}

export interface DatePollPost extends BasePost<'datePoll'> {
  poll: DatePoll;
}

/** Both types are voted on and closed alike. */
export type AnyPollPost = PollPost | DatePollPost;

export function takesVotes(post: BasePost | undefined): post is AnyPollPost {
  return post?.type === 'poll' || post?.type === 'datePoll';
}

export function periodOfOption({ startsAt }: DateOption, { duration }: DatePoll): Period {
  return { startsAt, endsAt: startsAt + duration };
}

export function comingDates({ options }: DatePoll, now: number): DateOption[] {
  return options.filter(({ startsAt }) => startsAt > now);
}

/** The date on which most can come. Among equals, more plain yeses win, and then the earlier. */
export function bestDate(poll: DatePoll, now: number): DateOption | undefined {
  const able = ({ voteCount, maybeCount }: DateOption): number => voteCount + maybeCount;
  return comingDates(poll, now)
    .filter((date) => able(date) > 0)
    .sort(
      (one, other) =>
        able(other) - able(one) || other.voteCount - one.voteCount || one.startsAt - other.startsAt,
    )[0];
}

export function mayChooseDate(user: User, post: DatePollPost, now: number): boolean {
  return isShown(post) && isOpen(post, now) && mayManage(user, post);
}

export function chosenDate({ options, chosen }: DatePoll): DateOption | undefined {
  return options.find(({ id }) => id === chosen?.optionId);
}

/** Where the picker opens for one more date: a day after the last, at the same time. */
export function suggestedDate(dates: number[], now: number): number {
  const last = dates.at(-1) ?? periodOn(now, { from: USUAL_START, until: USUAL_START }).startsAt;
  return movedToDay({ startsAt: last, endsAt: last }, dayOf(last, 1)).startsAt;
}

/** Once someone has answered, dates can only be added. */
export function revisedDatePoll(
  input: DatePollInput,
  post: DatePollPost | undefined,
  now: number,
): DatePoll {
  const before = post?.poll;
  const typed = { place: input.place, duration: input.duration ?? before?.duration ?? 0 };
  const kept = before?.options.filter(({ startsAt }) => input.dates.includes(startsAt)) ?? [];
  const added = input.dates.filter((date) => !kept.some(({ startsAt }) => startsAt === date));
  const keepsAll = kept.length === before?.options.length;
  if (keepsAll && added.length === 0) return { ...before, ...typed };

  refuseUnless(!post || isOpen(post, now), 'pollClosed', 'datePoll.dates');
  refuseUnless(
    !before || keepsAll || countVoters(before) === 0,
    'datesHaveVotes',
    'datePoll.dates',
  );
  for (const date of added)
    refuseUnless(date > now, 'timeNotInFuture', `datePoll.dates.${input.dates.indexOf(date)}`);

  // An id that is the date itself cannot come to mean another one while a vote is on its way.
  const fresh = added.map((startsAt) => ({
    id: `${startsAt}`,
    startsAt,
    voteCount: 0,
    maybeCount: 0,
  }));
  return {
    ...(before ?? { voterCount: 0, named: true, chosen: null }),
    ...typed,
    options: [...kept, ...fresh].sort((one, other) => one.startsAt - other.startsAt),
    closesAt: Math.max(...input.dates),
  };
}
