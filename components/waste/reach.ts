import type { WasteZone } from '@/domain/waste/zone';
import { i18n } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';

/** "Dates until 28 Dec 2027", which tells an editor when the next file is due. */
export function reachOf({ pickups }: WasteZone): string {
  const last = pickups.at(-1);
  return last
    ? i18n.t('waste.until', { date: formatMoment(last.day, 'date') })
    : i18n.t('waste.noDates');
}
