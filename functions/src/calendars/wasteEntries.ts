import type { User } from '@/domain/accounts/user';
import { dotted } from '@/domain/dotted';
import { collectionDays, noteOn, periodOfPickup } from '@/domain/waste/zone';
import { wasteZones } from '../core/collections';
import { digest } from '../core/secrets';
import type { CalendarEntry } from './writeCalendar';

/** The collections that the person has chosen, for their calendar subscription. */
export async function readWasteEntries(
  { waste, homeMunicipalityId }: User,
  since: number,
): Promise<CalendarEntry[]> {
  if (!waste) return [];
  const zone = (await wasteZones().doc(waste.zoneId).get()).data();
  if (zone?.municipalityId !== homeMunicipalityId) return [];
  return collectionDays(zone, since, waste.mutedKinds).flatMap(({ kinds, ...days }) =>
    kinds.map((kind) => ({
      id: digest(`${zone.id}/${days.day}/${kind}`),
      title: kind,
      body: dotted(zone.name, noteOn(zone, [kind])),
      updatedAt: zone.importedAt,
      event: { ...periodOfPickup(days), allDay: true, place: '', cancelled: false, sequence: 0 },
    })),
  );
}
