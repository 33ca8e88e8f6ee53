import type { ImportReport } from '@/domain/calendarImport/calls';
import { isCalendar } from '@/domain/calendarImport/contentLines';
import { WASTE_LIMITS, type KindChange, type ZoneOfGroup } from '@/domain/waste/calls';
import type { WasteZone } from '@/domain/waste/zone';
import type { Source } from '@/lib/sync/source';

import { call } from './call';
import { documentSource, listSource, orderedBy } from './sources';

export function wasteZonesSource(regionId: string, municipalityId: string): Source<WasteZone> {
  return listSource<WasteZone>({
    collection: 'wasteZones',
    filters: [
      ['regionId', '==', regionId],
      ['municipalityId', '==', municipalityId],
    ],
    order: orderedBy('name'),
    pageSize: WASTE_LIMITS.zones,
  });
}

export function wasteZoneSource(zoneId: string): Source<WasteZone> {
  return documentSource<WasteZone>('wasteZones', zoneId);
}

export function saveWasteZone(zone: ZoneOfGroup, name: string, copyOf?: string): Promise<void> {
  return call('saveWasteZone', { ...zone, name, copyOf });
}

/** Each file is a calendar or a table. */
export function importWasteDays(
  zone: ZoneOfGroup,
  files: string[],
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  const unlessNone = (some: string[]): string[] | null => (some.length > 0 ? some : null);
  const ics = unlessNone(files.filter(isCalendar));
  const tables = unlessNone(files.filter((file) => !isCalendar(file)));
  return call('importWasteDays', { ...zone, ics, tables, dryRun });
}

export function saveWasteKind(change: KindChange): Promise<void> {
  return call('saveWasteKind', change);
}

export function removeWasteKind(zone: ZoneOfGroup, kind: string): Promise<void> {
  return call('removeWasteKind', { ...zone, kind });
}

export function deleteWasteZone(zone: ZoneOfGroup): Promise<void> {
  return call('deleteWasteZone', zone);
}
