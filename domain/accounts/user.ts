import type { OwnGroup } from '../groups/group';
import type { Language } from '../language';
import type { Region } from '../regions';

/** `users/{id}`: private to its owner. */
export interface User {
  id: string;
  firstName: string;
  lastName: string;
  /** Rules and callables read this rather than the ID token, which outlives a deleted account. */
  phoneVerified: boolean;
  suspended: boolean;
  role: 'resident' | 'moderator';
  postalCode: string;
  homeMunicipalityId: string;
  regionId: string;
  audiences: string[];
  /** By group id. The server keeps it in step with the memberships and the audiences. */
  groups: Record<string, OwnGroup>;
  selectedMunicipalityIds: string[];
  defaultVisibility: 'municipality' | 'region' | 'groups';
  language: Language;
  waste?: WasteChoice | null;
  /** Here rather than with the preferences, so that a query finds the few who want them. */
  wantsLocalPosts?: boolean;
  createdAt: number;
  movedAt?: number;
  deletedAt: number | null;
}

/** `user.waste`. It names the unwanted kinds, so that nobody misses a new or renamed one. */
export interface WasteChoice {
  zoneId: string;
  mutedKinds: string[];
}

export type UserSettings = Pick<
  User,
  'selectedMunicipalityIds' | 'defaultVisibility' | 'language' | 'waste' | 'wantsLocalPosts'
>;

/** `profiles/{id}`: what the region sees of a person. */
export interface Profile {
  id: string;
  firstName: string;
  lastName: string;
  /** Both follow from the name: see `profileName`. */
  sortKey: string;
  searchPrefixes: string[];
  photoUrl: string | null;
  bio: string;
  directoryOptOut: boolean;
  groupIds: string[];
  municipalityId: string;
  regionId: string;
}

/** All that the app needs to know before it can ask for a list. */
export interface Account {
  user: User;
  region: Region;
}

export function fullName(person: Pick<User, 'firstName' | 'lastName'>): string {
  return `${person.firstName} ${person.lastName}`;
}
