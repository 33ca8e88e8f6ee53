import { dayText, timesText, type Times } from '@/domain/i18n/dates';
import { dayOf } from '@/domain/time/days';
import { currentTranslator, i18n } from '.';

export function formatTimes(times: Times, now: number): string {
  return timesText(currentTranslator(), times, now, 'day');
}

export function formatDayHeading(day: number, now: number): string {
  if (day === dayOf(now)) return i18n.t('events.today');
  if (day === dayOf(now, 1)) return i18n.t('events.tomorrow');
  return dayText(currentTranslator(), day, now, 'longDay');
}
