import type { User } from '@/domain/accounts/user';
import { MAX_CALENDAR_DATES } from '@/domain/calendarImport/limits';
import { mayInGroup } from '@/domain/groups/roles';
import { refuseUnless } from '@/domain/refusal';
import { WASTE_LIMITS, type ZoneOfGroup } from '@/domain/waste/calls';
import { kindsIn, type Pickup, type WasteZone } from '@/domain/waste/zone';
import { groups, wasteZones } from '../core/collections';
import type { Transaction } from '../core/transaction';

/** A zone, if it exists yet, for an editor of a group that is official in its municipality. */
export async function readZoneAs(
  tx: Transaction,
  { groupId, zoneId }: ZoneOfGroup,
  user: User,
): Promise<{ zone: WasteZone | undefined; place: Pick<WasteZone, 'regionId' | 'municipalityId'> }> {
  refuseUnless(mayInGroup(user, groupId, 'postAsGroup'), 'forbidden');
  const [group, zone] = await Promise.all([
    tx.get(groups().doc(groupId)),
    tx.get(wasteZones().doc(zoneId)),
  ]);
  refuseUnless(group?.officialFor, 'forbidden');
  refuseUnless(!zone || zone.municipalityId === group.officialFor, 'forbidden');
  return { zone, place: { regionId: group.regionId, municipalityId: group.officialFor } };
}

/** Changes add up, and a zone's dates share one document. */
export function requireRoomFor(pickups: Pickup[]): void {
  refuseUnless(kindsIn(pickups).length <= WASTE_LIMITS.kinds, 'tooManyWasteKinds');
  refuseUnless(pickups.length <= MAX_CALENDAR_DATES, 'calendarTooManyDates');
}
