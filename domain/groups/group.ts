import type { Terms } from '../searchTerms';
import type { ContactDetails } from './contactDetails';
import { roleMay, type Role } from './roles';

export const GROUP_LIMITS = {
  name: 80,
  description: 3000,
  groupsOfPerson: 100,
  followed: 100,
  savesHourly: 60,
  /** By one person, at one group. Each request notifies its admins. */
  joinsDaily: 10,
  approvalsAtOnce: 100,
  teams: 50,
  teamName: 60,
  teamMembers: 200,
};

export const GROUP_KINDS = ['club', 'institution', 'business', 'interest'] as const;
export type GroupKind = (typeof GROUP_KINDS)[number];

/** A shop or an office, whose page is for its customers more than for its members. */
export function servesThePublic(kind: GroupKind): kind is 'business' | 'institution' {
  return kind === 'business' || kind === 'institution';
}

/** Whether the app offers to enrol a child there. */
export function isForFamilies({ kind, officialFor }: Pick<Group, 'kind' | 'officialFor'>): boolean {
  return kind !== 'business' && !officialFor;
}

export const JOIN_MODES = ['open', 'request'] as const;
export type JoinMode = (typeof JOIN_MODES)[number];

/** `groups/{id}`: read by the region, so it counts its members and names none but the contact. */
export interface Group extends ContactDetails {
  id: string;
  name: string;
  sortKey: string;
  searchPrefixes: string[];
  nameTerms: Terms;
  kind: GroupKind;
  regionId: string;
  municipalityId: string;
  municipalityName: string;
  /** Its members' audience, by which they find it even after moving out of the region. */
  audiences: string[];
  description: string;
  portraitImageUrl: string | null;
  /** Always a member. Their name and photo are read from their profile, and go with it. */
  contactUserId: string | null;
  /** The contact left with no successor. The portrait says "Former member" until the admins name someone else. */
  contactHasLeft?: boolean;
  websiteUrl: string | null;
  joinMode: JoinMode;
  /** The municipality for which it speaks officially. Only the operator sets it. */
  officialFor: string | null;
  memberCount: number;
  ownerCount: number;
  createdAt: number;
}

/** An entry of `user.groups`: what app, rules and server know of a person's group without a read. */
export interface OwnGroup extends Pick<Group, 'name' | 'kind' | 'municipalityId' | 'officialFor'> {
  role: Role;
}

export function ownGroupOf(
  { name, kind, municipalityId, officialFor }: Group,
  role: Role,
): OwnGroup {
  return { name, kind, municipalityId, officialFor, role };
}

/** The official ones of someone's groups for which they write. */
export function groupsSpokenFor(groups: Record<string, OwnGroup>): (OwnGroup & { id: string })[] {
  return Object.entries(groups)
    .filter(([, { officialFor, role }]) => officialFor && roleMay(role, 'postAsGroup'))
    .map(([id, group]) => ({ ...group, id }));
}

/** The municipalities for which someone in these groups writes officially. */
export function municipalitiesSpokenFor(groups: Record<string, OwnGroup>): string[] {
  return groupsSpokenFor(groups).flatMap(({ officialFor }) => officialFor ?? []);
}

/** Of a municipality's official groups, oldest first, the one with a counter, or else the first. */
export function officeAmong(officialGroups: Group[]): Group | undefined {
  return officialGroups.find(({ openingHours }) => openingHours) ?? officialGroups[0];
}

/** Its last owner's account is gone. Nobody can join until the operator names a new owner. */
export function isFrozen(group: Group): boolean {
  return group.ownerCount === 0;
}

export function groupLink(groupId: string): `/group/${string}` {
  return `/group/${groupId}`;
}

export function requestsLink(groupId: string): `/group/${string}/requests` {
  return `/group/${groupId}/requests`;
}
