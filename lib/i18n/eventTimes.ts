import { dotted } from '@/domain/dotted';
import type { EventDetails } from '@/domain/events/event';
import { dayOf, lastMomentOf } from '@/domain/time/days';
import { i18n } from '.';
import { formatMoment } from './dates';

type Times = Pick<EventDetails, 'startsAt' | 'endsAt'> & { allDay?: boolean };

/** "Sat 27 Mar, 20:00–22:00". It names the second day and the year only where they differ. */
export function formatTimes(times: Times, now: number): string {
  const { startsAt, endsAt, allDay } = times;
  const firstDay = formatDay(startsAt, now);
  const isOneDay = dayOf(startsAt) === dayOf(lastMomentOf(times));
  if (allDay && isOneDay) return dotted(firstDay, i18n.t('events.allDay'));
  if (allDay) return `${firstDay} – ${formatDay(lastMomentOf(times), now)}`;

  const start = `${firstDay}, ${formatMoment(startsAt, 'time')}`;
  const endTime = formatMoment(endsAt, 'time');
  if (endsAt === startsAt) return start;
  return isOneDay ? `${start}–${endTime}` : `${start} – ${formatDay(endsAt, now)}, ${endTime}`;
}

export function formatDayHeading(day: number, now: number): string {
  if (day === dayOf(now)) return i18n.t('events.today');
  return day === dayOf(now, 1) ? i18n.t('events.tomorrow') : formatDay(day, now, 'longDay');
}

function formatDay(moment: number, now: number, style: 'day' | 'longDay' = 'day'): string {
  const [day, year] = [formatMoment(moment, style), formatMoment(moment, 'year')];
  return year === formatMoment(now, 'year') ? day : `${day} ${year}`;
}
