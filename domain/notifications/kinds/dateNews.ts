/** What notices of events and shifts have in common: each is about one or more dates. */
import { sharesAudience } from '../../accounts/audiences';
import type { User } from '../../accounts/user';
import { helps, NO_ANSWER, type Answer } from '../../events/answer';
import { isOver, isRescheduled, type EventTimes } from '../../events/event';
import { isEvent, type EventPost } from '../../events/eventPost';
import { answersIn, NO_SIGN_UPS, type SignUps } from '../../events/signUps';
import { groupBy } from '../../groupBy';
import { memoized } from '../../memoized';
import { isGoing } from '../../participants';
import { postLink, type BasePost } from '../../postBase/basePost';
import { hoursOf } from '../../time/wallClock';
import type { Recheck, Remainder } from '../noticeKind';

/** So many dates with the same news are told as one line. */
const FOLDED_FROM = 3;
export const MAX_NAMED_DATES = 20;

export interface DateNews {
  postId: string;
  shiftId?: string;
  title: string;
  times: EventTimes;
  place: string;
  /** Each only if it has changed. */
  oldTimes?: EventTimes;
  oldPlace?: string;
  /** How many dates have this same news, if it stands for several. */
  count?: number;
}

export interface Dates {
  dates: DateNews[];
  /** How many further dates there was no room to name. */
  more?: number;
}

export function timesOf({ startsAt, endsAt, allDay }: EventTimes): EventTimes {
  return { startsAt, endsAt, allDay };
}

/** Leaves out each old value that is no different from the new one. */
export function withOldValues(
  { oldTimes, oldPlace, ...date }: DateNews,
  old: Pick<DateNews, 'times' | 'place'>,
): DateNews {
  return {
    ...date,
    ...(isRescheduled(old.times, date.times) && { oldTimes: old.times }),
    ...(old.place !== date.place && { oldPlace: old.place }),
  };
}

export function isChange({ oldTimes, oldPlace }: DateNews): boolean {
  return oldTimes !== undefined || oldPlace !== undefined;
}

/** What of a date's news is still true. The post is missing once it has been deleted. */
export type StillTrue = (
  date: DateNews,
  post: EventPost | undefined,
  readersAnswer: Answer,
) => DateNews | false | undefined;

/** Keeps the dates that are still true, puts the reader's own first, and makes the list short. */
export function recheckDates(stillTrue: StillTrue): Recheck<Dates> {
  return {
    postIds: ({ dates }) => dates.map(({ postId }) => postId),
    async load({ dates }, read, now) {
      const [posts, signUps] = await Promise.all([
        read<BasePost>('posts'),
        read<SignUps>('signUps'),
      ]);
      const answersTo = memoized((postId: string) => answersIn(signUps.get(postId) ?? NO_SIGN_UPS));
      return (reader) => {
        const answerTo = (postId: string): Answer => answersTo(postId).get(reader.id) ?? NO_ANSWER;
        return remainderOf(dates, stillTrue, { reader, posts, answerTo, now });
      };
    },
  };
}

interface Facts {
  reader: User;
  posts: Map<string, BasePost | undefined>;
  /** The reader's answer. */
  answerTo: (postId: string) => Answer;
  now: number;
}

function remainderOf(
  dates: DateNews[],
  stillTrue: StillTrue,
  { reader, posts, answerTo, now }: Facts,
): Remainder<Dates> | null {
  const eventOf = ({ postId }: DateNews): EventPost | undefined =>
    [posts.get(postId)].find(isEvent);
  const mayOpen = (date: DateNews): boolean =>
    sharesAudience(reader.audiences, eventOf(date)?.audiences ?? []);
  const isOwn = ({ postId }: DateNews): boolean =>
    isGoing(answerTo(postId).state) || helps(answerTo(postId));

  const left = dates
    // The title of a post that still exists is only for those who may open it.
    .filter((date) => mayOpen(date) || !eventOf(date) || !date.title)
    .flatMap((date) => stillTrue(date, eventOf(date), answerTo(date.postId)) || [])
    .filter(({ times }) => !isOver(times, now));
  const lines = folded([...left.filter(isOwn), ...left.filter((date) => !isOwn(date))]);
  const named = lines.slice(0, MAX_NAMED_DATES);
  const [first] = named;
  if (!first) return null;

  const more = lines.slice(MAX_NAMED_DATES).reduce((sum, { count = 1 }) => sum + count, 0);
  const titles = [...new Set(named.map(({ title }) => title))];
  const postId = mayOpen(first) ? first.postId : null;
  const isOneEvent = titles.length === 1 || named.every((date) => date.postId === postId);
  return {
    params: { dates: named, ...(more > 0 && { more }) },
    detail: titles.join(', '),
    link: postId && isOneEvent ? postLink(postId) : '/events',
    postId,
  };
}

function folded(dates: DateNews[]): DateNews[] {
  return groupBy(dates, likenessOf).flatMap((all) =>
    all[0] && all.length >= FOLDED_FROM ? [{ ...all[0], count: all.length }] : all,
  );
}

/** Equal for dates whose news differs in nothing but the day. */
function likenessOf({ title, times, place, oldTimes = times, oldPlace }: DateNews): unknown {
  const hours = [oldTimes, times].map((period) => hoursOf(period, oldTimes.startsAt));
  return [title, hours, place, oldPlace];
}
