/** Finds groups, neighbours and kinds of waste by their names. */
import type { Query } from 'firebase-admin/firestore';
import { fullName, isGuest, livesIn, type Profile, type User } from '@/domain/accounts/user';
import type { Group } from '@/domain/groups/group';
import { SEARCH_LIMITS, type FoundWaste } from '@/domain/search/calls';
import { hasWords, termsToFind } from '@/domain/searchTerms';
import { dayOf } from '@/domain/time/days';
import { comingPickups, kindsIn } from '@/domain/waste/zone';
import { groups, profiles, wasteZones } from '../core/collections';
import { transact } from '../core/transaction';
import { readPage, withTerms } from './queries';

interface Found<Data> {
  found: Data[];
  next: string | null;
}

export const NONE = { found: [], next: null };

async function findByName<Data extends { sortKey: string }>(
  among: Query<Data>,
  nameOf: (data: Data) => string,
  { query, afterId }: { query: string; afterId?: string },
): Promise<Found<Data>> {
  const candidates = withTerms(among, 'nameTerms', termsToFind(query));
  const { docs, lastId } = await readPage([candidates], SEARCH_LIMITS.names, afterId);
  const found = docs.map((doc) => doc.data()).filter((one) => hasWords(nameOf(one), query));
  found.sort((one, other) => one.sortKey.localeCompare(other.sortKey));
  return { found, next: lastId };
}

/** Those of the person's region, and their own groups wherever they are. */
export async function findGroups(
  query: string,
  user: User,
  afterId?: string,
): Promise<Found<Group>> {
  const inRegion = groups().where('regionId', '==', user.regionId);
  const local: Found<Group> = isGuest(user)
    ? NONE
    : await findByName(inRegion, ({ name }) => name, { query, afterId });
  if (afterId) return local;

  const ownRefs = Object.entries(user.groups)
    .filter(([id, { name }]) => hasWords(name, query) && !local.found.some((one) => one.id === id))
    .map(([id]) => groups().doc(id));
  const own = await transact((tx) => tx.getAll(ownRefs));
  const elsewhere = own.flatMap((group) => (group && !livesIn(user, group.regionId) ? group : []));
  return { ...local, found: [...elsewhere, ...local.found] };
}

/** Only those whom the person's directory of neighbours lists. */
export async function findPeople(
  query: string,
  user: User,
  afterId?: string,
): Promise<Found<Profile>> {
  if (isGuest(user)) return NONE;
  const listed = profiles()
    .where('municipalityId', '==', user.homeMunicipalityId)
    .where('directoryOptOut', '==', false);
  return findByName(listed, fullName, { query, afterId });
}

/** Someone who has chosen no zone finds the kinds of all zones, without a day. */
export async function findWaste(query: string, user: User, now: number): Promise<FoundWaste[]> {
  if (isGuest(user)) return [];
  const atHome = wasteZones().where('municipalityId', '==', user.homeMunicipalityId);
  const chosen = user.waste ? (await wasteZones().doc(user.waste.zoneId).get()).data() : undefined;
  const own = chosen?.municipalityId === user.homeMunicipalityId ? chosen : undefined;
  const zones = own ? [own] : (await atHome.get()).docs.map((doc) => doc.data());
  const coming = comingPickups(own?.pickups ?? [], dayOf(now));
  return kindsIn(zones.flatMap(({ pickups }) => pickups))
    .filter((kind) => hasWords(kind, query))
    .map((kind) => ({ kind, next: coming.find((pickup) => pickup.kind === kind) ?? null }));
}
