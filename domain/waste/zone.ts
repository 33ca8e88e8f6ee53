import type { User } from '../accounts/user';
import { roleMay } from '../groups/roles';

/** One kind of waste, collected on one day. The day is named by its first moment. */
export interface Pickup {
  day: number;
  kind: string;
}

/** `wasteZones/{id}`: the collection calendar of one part of a municipality. */
export interface WasteZone {
  id: string;
  name: string;
  regionId: string;
  municipalityId: string;
  /** In order of time. */
  pickups: Pickup[];
  importedAt: number;
}

export interface CollectionDay {
  day: number;
  kinds: string[];
}

export const WASTE_LINK = '/waste';

/** The official group, if any, as which the person may manage the zones of their home. */
export function zoneKeeperOf({ groups, homeMunicipalityId }: User): string | undefined {
  return Object.entries(groups).find(
    ([, { officialFor, role }]) =>
      officialFor === homeMunicipalityId && roleMay(role, 'postAsGroup'),
  )?.[0];
}

export function kindsIn(pickups: Pickup[]): string[] {
  return [...new Set(pickups.map(({ kind }) => kind))].sort((one, other) =>
    one.localeCompare(other, 'de'),
  );
}

/** The zone's collection days from `firstDay` on, without the muted kinds. */
export function collectionDays(
  zone: WasteZone,
  firstDay: number,
  mutedKinds: string[] = [],
): CollectionDay[] {
  const wanted = zone.pickups.filter(
    ({ day, kind }) => day >= firstDay && !mutedKinds.includes(kind),
  );
  return [...new Set(wanted.map(({ day }) => day))].map((day) => ({
    day,
    kinds: kindsIn(wanted.filter((pickup) => pickup.day === day)),
  }));
}
