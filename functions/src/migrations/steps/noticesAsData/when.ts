import { TZDate } from '@date-fns/tz';
import { TIME_ZONE } from '@/domain/deployment';
import type { EventTimes } from '@/domain/events/event';
import { dayOf } from '@/domain/time/days';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
/** A date returns to the same weekday after five years at the soonest. */
const YEARS_AHEAD = [-1, 0, 1, 2, 3];

const DAY = /(\w{3})\w*day,?\s(\d+)(?:\s([A-Z]\w{2}))?/g;
const TIME = /(\d+):(\d+)/g;

/**
 * Reads what version 1 had `Intl` write: "Tuesday, 2 March, 19:30–22:00 · 5 dates in all", or
 * "Saturday, 23 – Sunday, 24 January". The weekday tells the year.
 */
export function readWhen(
  english: string,
  writtenAt: number,
): { times: EventTimes; count?: number } {
  const days = [...english.matchAll(DAY)];
  const clock = [...english.matchAll(TIME)];

  function momentAt(end: 0 | -1): number {
    const [, weekday, day, month = days.at(-1)?.[3] ?? ''] = days.at(end) ?? [];
    const [, hour = 0, minute = 0] = clock.at(end)?.map(Number) ?? [];
    const inYear = (ahead: number): TZDate =>
      new TZDate(
        new Date(writtenAt).getUTCFullYear() + ahead,
        MONTHS.indexOf(month),
        Number(day),
        hour,
        minute,
        TIME_ZONE,
      );
    return inYear(
      YEARS_AHEAD.find((ahead) => WEEKDAYS[inYear(ahead).getDay()] === weekday) ?? 0,
    ).getTime();
  }

  const allDay = clock.length === 0;
  const times = {
    startsAt: momentAt(0),
    endsAt: allDay ? dayOf(momentAt(-1), 1) : momentAt(-1),
    allDay,
  };
  const count = /(\d+) dates in all/.exec(english)?.[1];
  return count ? { times, count: Number(count) } : { times };
}
