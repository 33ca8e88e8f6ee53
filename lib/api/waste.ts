import type { ImportReport } from '@/domain/calendarImport/calls';
import {
  deleteWasteZoneCall,
  importWasteDaysCall,
  removeWasteKindCall,
  saveWasteZoneCall,
  WASTE_LIMITS,
  type ZoneOfGroup,
} from '@/domain/waste/calls';
import type { WasteZone } from '@/domain/waste/zone';
import type { Source } from '@/lib/sync/source';

import { call } from './call';
import { documentSource, listSource } from './sources';

export function wasteZonesSource(regionId: string, municipalityId: string): Source<WasteZone> {
  return listSource<WasteZone>({
    collection: 'wasteZones',
    filters: [
      ['regionId', '==', regionId],
      ['municipalityId', '==', municipalityId],
    ],
    order: { field: 'name', direction: 'asc', of: (zone) => zone.name },
    pageSize: WASTE_LIMITS.zones,
  });
}

export function wasteZoneSource(zoneId: string): Source<WasteZone> {
  return documentSource<WasteZone>('wasteZones', zoneId);
}

export function saveWasteZone(zone: ZoneOfGroup, name: string): Promise<void> {
  return call(saveWasteZoneCall, { ...zone, name });
}

export function importWasteDays(
  zone: ZoneOfGroup,
  ics: string[],
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  return call(importWasteDaysCall, { ...zone, ics, dryRun });
}

export function removeWasteKind(zone: ZoneOfGroup, kind: string): Promise<void> {
  return call(removeWasteKindCall, { ...zone, kind });
}

export function deleteWasteZone(zone: ZoneOfGroup): Promise<void> {
  return call(deleteWasteZoneCall, zone);
}
