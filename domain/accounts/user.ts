import type { OwnGroup } from '../groups/group';
import type { OwnTeam } from '../groups/team';
import type { Language } from '../language';
import type { MarketCategory } from '../marketCategories';
import type { Region } from '../regions';
import type { Terms } from '../searchTerms';
import type { Period } from '../time/days';
import type { PushDevice } from '../services';
import type { Usage } from '../usage';

/** `users/{id}`: private to its owner. */
export interface User {
  id: string;
  firstName: string;
  lastName: string;
  /** Rules and callables read this rather than the ID token, which outlives a deleted account. */
  phoneVerified: boolean;
  /** In E.164 form. Null once the number has passed to another account. */
  phone: string | null;
  /** By id. Rules and callables let an ID token in only while its `sessionId` is listed here. */
  sessions: Record<string, DeviceSession>;
  /** Copies of their push tokens, so that a push costs no further read. The newest comes last. */
  pushDevices?: RegisteredDevice[];
  /** When any device last used the account, to the week. */
  activeAt: number;
  suspended: boolean;
  role: 'resident' | 'moderator';
  postalCode: string;
  /** Null for a guest, who lives in no region and came by invitation. */
  homeMunicipalityId: string | null;
  /** A guest's only: where the group that invited them is. Its moderators answer for them. */
  hostMunicipalityId?: string;
  /** A guest has their host's, but none of its rights: see `livesIn`. */
  regionId: string;
  audiences: string[];
  /** By group id. The server keeps it in step with the memberships and the audiences. */
  groups: Record<string, OwnGroup>;
  /** By team id, kept in the same way. */
  teams?: Record<string, OwnTeam>;
  /** The municipalities for whose official groups they write. Rules cannot search `groups`. */
  speaksFor?: string[];
  dependants?: Dependant[];
  /** The groups of all dependants, in a list that a query can search. */
  dependantsGroupIds?: string[];
  selectedMunicipalityIds: string[];
  defaultVisibility: 'municipality' | 'region' | 'groups';
  language: Language;
  waste?: WasteChoice | null;
  /** Here rather than with the preferences, so that a query finds the few who want them. */
  wantsLocalPosts?: boolean;
  /** On unless false. Here, so that telling a whole village takes one read a resident. */
  wantsOfficialPosts?: boolean;
  watches?: Watch[];
  /** Whether there are any, so that a new offer reads only those who have some. */
  watchesMarket?: boolean;
  absences?: Absence[];
  /** Whether there are any, so that a new date reads only those who have some. */
  hasAbsences?: boolean;
  /** Kept by the server for the rules, which refuse a new photo past the daily limit. */
  photoChanges?: Usage;
  createdAt: number;
  movedAt?: number;
  deletedAt: number | null;
}

/** A child, or someone else in a person's care. This is the only place that holds their name. */
export interface Dependant {
  id: string;
  firstName: string;
  groupIds: string[];
  teamIds: string[];
}

/** Offers of which a person wants to be told. It serves nothing else. */
export interface Watch {
  query: string | null;
  category: MarketCategory | null;
}

/** Whole days of "I am away". It is kept until they are over. */
export interface Absence extends Period {
  reason: string;
}

/** One signed-in device. */
export interface DeviceSession {
  /** Its name, if it gave one. */
  device: string | null;
  signedInAt: number;
  activeAt: number;
  /** A browser that was not to stay signed in. The server ends it once it falls silent. */
  isTemporary?: true;
}

export interface RegisteredDevice extends PushDevice {
  /** The token goes when this session ends. */
  sessionId: string;
  expiresAt: number;
}

/** `user.waste`. It names the unwanted kinds, so that nobody misses a new or renamed one. */
export interface WasteChoice {
  zoneId: string;
  mutedKinds: string[];
}

export type UserSettings = Pick<
  User,
  | 'selectedMunicipalityIds'
  | 'defaultVisibility'
  | 'language'
  | 'waste'
  | 'wantsLocalPosts'
  | 'wantsOfficialPosts'
>;

/** `profiles/{id}`: what the region and fellow members see of a person. */
export interface Profile {
  id: string;
  firstName: string;
  lastName: string;
  /** These three follow from the name: see `profileName`. */
  sortKey: string;
  searchPrefixes: string[];
  nameTerms: Terms;
  photoUrl: string | null;
  bio: string;
  directoryOptOut: boolean;
  /** Null for a guest, so that no directory lists them. */
  municipalityId: string | null;
  hostMunicipalityId?: string;
  regionId: string;
}

/** All that the app needs to know before it can ask for a list. */
export interface Account {
  user: User;
  region: Region;
  /** This device's. One that signed in before 2.0 has none until it reaches the server. */
  sessionId?: string;
}

export function fullName(person: Pick<User, 'firstName' | 'lastName'>): string {
  return `${person.firstName} ${person.lastName}`;
}

export function isGuest(user: Pick<User, 'homeMunicipalityId'>): boolean {
  return user.homeMunicipalityId === null;
}

export function isGuestWithoutGroups(user: User): boolean {
  return isGuest(user) && Object.keys(user.groups).length === 0;
}

export function livesIn(user: User, regionId: string): boolean {
  return !isGuest(user) && user.regionId === regionId;
}

export function hearsOfficialPostsOf(user: User, municipalityId: string): boolean {
  return user.homeMunicipalityId === municipalityId && (user.wantsOfficialPosts ?? true);
}

/** A resident's home, or where a guest was invited. */
export function municipalityOf(
  user: Pick<User, 'homeMunicipalityId' | 'hostMunicipalityId'>,
): string {
  return user.homeMunicipalityId ?? user.hostMunicipalityId ?? '';
}
