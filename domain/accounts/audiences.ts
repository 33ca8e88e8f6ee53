/**
 * Who may read what. The server stamps each post with the audiences it is for, and each user with
 * the audiences they hold; a person may read a post when the two share one.
 */
import type { Region } from '../regions';
import type { Account, User } from './user';

export const audience = {
  home: (municipalityId: string): string => `home:${municipalityId}`,
  region: (regionId: string): string => `region:${regionId}`,
  from: (municipalityId: string): string => `from:${municipalityId}`,
  group: (groupId: string): string => `group:${groupId}`,
  team: (teamId: string): string => `team:${teamId}`,
  moderators: (municipalityId: string): string => `moderators:${municipalityId}`,
  user: (userId: string): string => `user:${userId}`,
};

export const VISIBILITIES = ['municipality', 'region', 'groups', 'groupInternal'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export interface Addressing {
  visibility: Visibility;
  regionId: string;
  municipalityId: string;
  groupIds: string[];
  authorGroupId: string | null;
}

export function isForGroups(visibility: Visibility): boolean {
  return visibility === 'groups' || visibility === 'groupInternal';
}

/** The audiences as if the post were not hidden. Answers and search entries outlast a hiding. */
export function audiencesWhenShown(post: Addressing): string[] {
  const members = post.authorGroupId ? [audience.group(post.authorGroupId)] : [];
  return [...new Set([...addressees(post), ...members])];
}

function addressees(post: Addressing): string[] {
  switch (post.visibility) {
    case 'municipality':
      return [audience.home(post.municipalityId)];
    case 'region':
      return [audience.region(post.regionId), audience.from(post.municipalityId)];
    case 'groups':
    case 'groupInternal':
      return post.groupIds.map(audience.group);
  }
}

export const isGroupAudience = (key: string): boolean => key.startsWith(audience.group(''));
export const isTeamAudience = (key: string): boolean => key.startsWith(audience.team(''));
export const isModeratorsAudience = (key: string): boolean =>
  key.startsWith(audience.moderators(''));

/** A resident's audiences. Those of their groups, teams and moderator roles carry over. */
export function audiencesOfUser(
  user: Pick<User, 'id' | 'homeMunicipalityId' | 'audiences'>,
  region: Region,
): string[] {
  return [
    audience.user(user.id),
    audience.home(user.homeMunicipalityId),
    audience.region(region.id),
    ...region.municipalityIds.map(audience.from),
    ...user.audiences.filter((key) => isGroupAudience(key) || isTeamAudience(key)),
    ...user.audiences.filter(isModeratorsAudience),
  ];
}

/** The audiences that a person's lists ask for: what they hold, narrowed by My region. */
export function followedAudiences({ user, region }: Account): string[] {
  const selected = region.municipalityIds.filter((id) => isSelected(user, id));
  const followsWholeRegion = selected.length === region.municipalityIds.length;
  return [
    audience.home(user.homeMunicipalityId),
    ...(followsWholeRegion ? [audience.region(region.id)] : selected.map(audience.from)),
    ...user.audiences.filter(isGroupAudience),
  ].filter((key) => user.audiences.includes(key));
}

/** With their groups, these reach every post that the person may read, whatever My region says. */
export function publicAudiences(user: User): string[] {
  return [audience.home(user.homeMunicipalityId), audience.region(user.regionId)];
}

export function isSelected(user: User, municipalityId: string): boolean {
  return (
    municipalityId === user.homeMunicipalityId ||
    user.selectedMunicipalityIds.includes(municipalityId)
  );
}

export function sharesAudience(held: string[], wanted: string[]): boolean {
  return wanted.some((key) => held.includes(key));
}
