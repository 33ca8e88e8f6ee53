import type { User } from '../accounts/user';
import { dotted } from '../dotted';
import { groupsSpokenFor } from '../groups/group';
import { dayOf, monthOf, type Period } from '../time/days';

/** One kind of waste, collected on one day. The day is named by its first moment. */
export interface Pickup {
  day: number;
  /** Only for a collection that takes several days, such as a chipping service's week. */
  lastDay?: number;
  kind: string;
}

type Days = Omit<Pickup, 'kind'>;

/** `wasteZones/{id}`: the collection calendar of one part of a municipality. */
export interface WasteZone {
  id: string;
  name: string;
  regionId: string;
  municipalityId: string;
  /** In order of time. */
  pickups: Pickup[];
  /** What residents should know about a kind, such as "Out by 7:00". */
  notes?: { kind: string; text: string }[];
  /** When its dates last changed, from a file or by hand. */
  importedAt: number;
}

export interface CollectionDay extends Days {
  kinds: string[];
  note?: string;
}

export const WASTE_LINK = '/waste';

/** The official group, if any, as which the person may manage the zones of their home, or a guest any. */
export function zoneKeeperOf({ groups, homeMunicipalityId }: User): string | undefined {
  return groupsSpokenFor(groups).find(({ officialFor }) =>
    [officialFor, null].includes(homeMunicipalityId),
  )?.id;
}

export function kindsIn(pickups: Pickup[]): string[] {
  return [...new Set(pickups.map(({ kind }) => kind))].sort((one, other) =>
    one.localeCompare(other, 'de'),
  );
}

export function lastDayOf({ day, lastDay = day }: Days): number {
  return lastDay;
}

export function periodOfPickup(days: Days): Period {
  return { startsAt: days.day, endsAt: dayOf(lastDayOf(days), 1) };
}

/** Those that are not over when `firstDay` begins. */
export function comingPickups(pickups: Pickup[], firstDay: number): Pickup[] {
  return pickups.filter((pickup) => lastDayOf(pickup) >= firstDay);
}

/** The zone's collection days from `firstDay` on, without the muted kinds. */
export function collectionDays(
  zone: WasteZone,
  firstDay: number,
  mutedKinds: string[] = [],
): CollectionDay[] {
  const wanted = comingPickups(zone.pickups, firstDay).filter(
    ({ kind }) => !mutedKinds.includes(kind),
  );
  const distinct = new Map(wanted.map(({ kind: _, ...days }) => [keyOfDays(days), days]));
  return [...distinct.values()].map((days) => {
    const kinds = kindsIn(
      wanted.filter(({ day, lastDay }) => day === days.day && lastDay === days.lastDay),
    );
    const note = noteOn(zone, kinds);
    return { ...days, kinds, ...(note && { note }) };
  });
}

/** The notes of those kinds. Each names its kind, unless all kinds have the same. */
export function noteOn({ notes = [] }: WasteZone, kinds: string[]): string {
  const theirs = notes.filter(({ kind }) => kinds.includes(kind));
  const text = theirs[0]?.text ?? '';
  const isShared = theirs.length === kinds.length && theirs.every((note) => note.text === text);
  return isShared ? text : dotted(...theirs.map((note) => `${note.kind}: ${note.text}`));
}

/** Far enough for the whole of next year, whenever its calendar comes out. */
export function endOfReach(now: number): number {
  return monthOf(now, 24);
}

export function isWithinReach(days: Days, now: number): boolean {
  return lastDayOf(days) >= dayOf(now) && lastDayOf(days) < endOfReach(now);
}

export function keyOfDays(days: Days): string {
  return `${days.day}-${lastDayOf(days)}`;
}
