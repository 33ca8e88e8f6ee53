import type { RepeatInput } from '@/domain/series/calls';
import { fittedRhythm, RHYTHMS, weekOfMonth, type Rhythm } from '@/domain/series/rhythm';
import { daysOfSeries, isWithinAYear } from '@/domain/series/series';

import { i18n } from '.';
import { formatMoment } from './dates';

/** A rhythm as it works out from that first date: "Second Tuesday of the month". */
export function formatRhythm(rhythm: Rhythm, first: number): string {
  const weekday = formatMoment(first, 'longWeekday');
  switch (rhythm) {
    case 'monthly':
      return i18n.t('series.onDay', { day: formatMoment(first, 'dayOfMonth') });
    case 'monthlyByWeekday':
      return i18n.t(`series.onWeekday.${weekOfMonth(first)}`, { weekday });
    case 'monthlyByLastWeekday':
      return i18n.t('series.onWeekday.last', { weekday });
    default:
      return i18n.t(`series.rhythms.${rhythm}`);
  }
}

/** The rhythms that are possible from that first date. */
export function rhythmOptions(first: number): { value: Rhythm; label: string }[] {
  const possible = RHYTHMS.filter((rhythm) => fittedRhythm(rhythm, first) === rhythm);
  return possible.map((value) => ({ value, label: formatRhythm(value, first) }));
}

/** Nothing for a series that would be refused. */
export function summariseSeries(first: number, repeat: RepeatInput): string | undefined {
  const days = daysOfSeries(first, repeat);
  const last = days.slice(1).at(-1);
  if (!last || !isWithinAYear(first, repeat.until)) return undefined;
  return i18n.t('series.summary', { dates: days.length, last: formatMoment(last, 'date') });
}
