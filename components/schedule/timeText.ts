import { i18n } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';

/** "Appears Mon 11 Jan, 08:00", or nothing where no such time is set. */
export function timeText(
  key: 'appears' | 'ends' | 'hasEnded',
  moment: number | null | undefined,
): string {
  return moment ? i18n.t(`schedule.${key}`, { moment: formatMoment(moment, 'dayAndTime') }) : '';
}
