import { DAY } from '@/domain/durations';
import { dayOf, lastMomentOf } from '@/domain/time/days';
import type { WasteFile } from '@/domain/waste/revision';
import type { Pickup } from '@/domain/waste/zone';
import type { CalendarDate, CalendarFile } from '../calendarImport/reader/readCalendar';

type TitledDate = Pick<CalendarDate, 'title' | 'startsAt' | 'endsAt' | 'cancelled'>;

/** What a calendar and a table have in common. */
export type TitledDates = Pick<CalendarFile, 'unreadable'> & { dates: TitledDate[] };

/** From the evening before until the morning is one collection, not two days of it. */
function daysOf(date: TitledDate): Omit<Pickup, 'kind'> {
  const [day, lastDay] = [dayOf(date.startsAt), dayOf(lastMomentOf(date))];
  return lastDay > day && date.endsAt - date.startsAt > DAY ? { day, lastDay } : { day };
}

/** A collection calendar names the kinds of waste in each date's title. */
export function wasteFileOf(
  { dates, unreadable }: TitledDates,
  kindsOf: (title: string) => string[],
): WasteFile {
  const pickupsOf = (some: TitledDate[]): Pickup[] =>
    some
      .filter(({ title }) => title !== '')
      .flatMap((date) => kindsOf(date.title).map((kind) => ({ ...daysOf(date), kind })));
  return {
    pickups: pickupsOf(dates.filter(({ cancelled }) => !cancelled)),
    cancelled: pickupsOf(dates.filter(({ cancelled }) => cancelled)),
    incompleteKinds: unreadable.flatMap(kindsOf),
  };
}
