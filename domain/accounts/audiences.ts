/**
 * Who may read what. The server stamps each post with the audiences it is for, and each user with
 * the audiences they hold; a person may read a post when the two share one.
 */
import { mayInGroup } from '../groups/roles';
import { ownTeams } from '../groups/team';
import type { Region } from '../regions';
import { isGuest, municipalityOf, type Account, type User } from './user';

export const audience = {
  home: (municipalityId: string): string => `home:${municipalityId}`,
  region: (regionId: string): string => `region:${regionId}`,
  from: (municipalityId: string): string => `from:${municipalityId}`,
  group: (groupId: string): string => `group:${groupId}`,
  team: (teamId: string): string => `team:${teamId}`,
  editors: (groupId: string): string => `editors:${groupId}`,
  followers: (groupId: string): string => `followers:${groupId}`,
  moderators: (municipalityId: string): string => `moderators:${municipalityId}`,
  user: (userId: string): string => `user:${userId}`,
};

export const VISIBILITIES = ['municipality', 'region', 'groups', 'groupInternal', 'team'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export interface Addressing {
  visibility: Visibility;
  regionId: string;
  municipalityId: string;
  groupIds: string[];
  /** With the visibility `team`. Its group is the one in `groupIds`. */
  teamId?: string | null;
  authorGroupId: string | null;
}

export function isForGroups(visibility: Visibility): boolean {
  return visibility === 'groups' || visibility === 'groupInternal' || visibility === 'team';
}

type Readers = Pick<Addressing, 'visibility' | 'teamId'>;

/** Whether these readers include people outside the groups or the team that a text was written for. */
export function reachesBeyond(readers: Readers, writtenFor: Readers): boolean {
  if (writtenFor.visibility === 'team')
    return readers.visibility !== 'team' || readers.teamId !== writtenFor.teamId;
  return isForGroups(writtenFor.visibility) && !isForGroups(readers.visibility);
}

/** The audiences as if the post were not hidden. Answers and search entries outlast a hiding. */
export function audiencesWhenShown(post: Addressing): string[] {
  const { authorGroupId, visibility } = post;
  const members = authorGroupId && visibility !== 'team' ? [audience.group(authorGroupId)] : [];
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
    case 'team':
      return post.teamId ? [audience.team(post.teamId)] : [];
  }
}

export const isGroupAudience = (key: string): boolean => key.startsWith(audience.group(''));
export const isMemberAudience = (key: string): boolean =>
  isGroupAudience(key) || key.startsWith(audience.team(''));
export const isModeratorsAudience = (key: string): boolean =>
  key.startsWith(audience.moderators(''));
export const isFollowersAudience = (key: string): boolean => key.startsWith(audience.followers(''));
const isEditorsAudience = (key: string): boolean => key.startsWith(audience.editors(''));

/** Those by which the person reads the inboxes of their groups. */
export function editorAudiences(user: Pick<User, 'groups'>): string[] {
  return Object.keys(user.groups)
    .filter((groupId) => mayInGroup(user, groupId, 'postAsGroup'))
    .map(audience.editors)
    .sort();
}

export function isFollowing(user: User, groupId: string): boolean {
  return user.audiences.includes(audience.followers(groupId));
}

/** Those of the person's groups and teams. */
export function memberAudiences(user: Pick<User, 'audiences'>): string[] {
  return user.audiences.filter(isMemberAudience);
}

/** What a member reads within one group: its own audience, and those of their teams there. */
export function audiencesInGroup(user: User, groupId: string): string[] {
  return [audience.group(groupId), ...ownTeams(user, groupId).map(({ id }) => audience.team(id))];
}

/**
 * A person's audiences. Those of their groups, teams and roles carry over, and they keep following
 * groups for as long as they stay in the region.
 */
export function audiencesOfUser(
  user: Pick<User, 'id' | 'homeMunicipalityId' | 'audiences'>,
  region: Region,
): string[] {
  const staysInRegion = user.audiences.includes(audience.region(region.id));
  return [
    audience.user(user.id),
    ...publicAudiences({ ...user, regionId: region.id }),
    ...(isGuest(user) ? [] : region.municipalityIds.map(audience.from)),
    ...memberAudiences(user),
    ...user.audiences.filter((key) => isEditorsAudience(key) || isModeratorsAudience(key)),
    ...(staysInRegion ? user.audiences.filter(isFollowersAudience) : []),
  ];
}

/** The audiences that a person's lists ask for: what they hold, narrowed by My region. */
export function followedAudiences({ user, region }: Account): string[] {
  const selected = region.municipalityIds.filter((id) => isSelected(user, id));
  const followsWholeRegion = selected.length === region.municipalityIds.length;
  return [
    audience.home(municipalityOf(user)),
    ...(followsWholeRegion ? [audience.region(region.id)] : selected.map(audience.from)),
    ...memberAudiences(user),
  ].filter((key) => user.audiences.includes(key));
}

/** What a person reads because of where they live. A guest has none. */
export function publicAudiences(user: Pick<User, 'homeMunicipalityId' | 'regionId'>): string[] {
  const { homeMunicipalityId: homeId, regionId } = user;
  return homeId ? [audience.home(homeId), audience.region(regionId)] : [];
}

/** These reach every post that the person may read, whatever My region says. */
export function readableAudiences(user: User): string[] {
  return [...publicAudiences(user), ...memberAudiences(user)];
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
