import { audience, audiencesInGroup, publicAudiences } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import type { GroupSave, MembershipChange, TeamInput } from '@/domain/groups/calls';
import type { CouncilFigures } from '@/domain/groups/figures';
import { GROUP_LIMITS, type Group, type GroupKind } from '@/domain/groups/group';
import { membershipId, type Membership } from '@/domain/groups/membership';
import { mayInGroup } from '@/domain/groups/roles';
import type { Team } from '@/domain/groups/team';
import type { Post } from '@/domain/posts/post';
import type { Source } from '@/lib/sync/source';
import { call } from './call';
import { callSource } from './callSource';
import { listedFor, newestPosts } from './posts';
import type { Filter } from './query';
import { searchSource } from './searchSource';
import { documentSource, listSource, orderedBy, unlessAll } from './sources';

const WITHOUT_MERE_DATES: Filter = ['agendaOnly', '==', false];

const BY_NAME = orderedBy('sortKey');

export function directorySource(
  regionId: string,
  kind: GroupKind | 'all',
  search: string,
): Source<Group> {
  const filters: Filter[] = [['regionId', '==', regionId], ...unlessAll('kind', kind)];
  return searchSource<Group>({ collection: 'groups', filters, order: BY_NAME }, search);
}

/** Groups of which the reader is a member, all in one page. */
export function groupsSource(groupIds: string[]): Source<Group> {
  return listSource<Group>({
    collection: 'groups',
    audiences: [...groupIds].sort().map(audience.group),
    order: BY_NAME,
    pageSize: GROUP_LIMITS.groupsOfPerson,
  });
}

export function officialGroupsSource(regionId: string, municipalityId: string): Source<Group> {
  return listSource<Group>({
    collection: 'groups',
    filters: [
      ['regionId', '==', regionId],
      ['officialFor', '==', municipalityId],
    ],
    order: orderedBy('createdAt'),
  });
}

export function groupsOfPersonSource(userId: string): Source<Group> {
  return callSource(
    `groups of ${userId}`,
    async () => (await call('groupsOfPerson', { userId })).groups,
    (one, other) => one.sortKey.localeCompare(other.sortKey),
  );
}

export function groupSource(groupId: string): Source<Group> {
  return documentSource<Group>('groups', groupId);
}

/** What the group has published for this reader, whichever municipalities they have selected. */
export function publicPostsSource(group: Group, user: User): Source<Post> {
  const asMember = group.audiences.filter((key) => user.audiences.includes(key));
  const audiences = [...publicAudiences(user), ...asMember];
  return newestPosts(audiences, [
    WITHOUT_MERE_DATES,
    ['authorGroupId', '==', group.id],
    listedFor(mayInGroup(user, group.id, 'postAsGroup') ? group.id : null),
    ['visibility', 'in', ['municipality', 'region']],
  ]);
}

export function forumSource(groupId: string, user: User): Source<Post> {
  const forMembers: Filter = ['visibility', 'in', ['groups', 'groupInternal', 'team']];
  return {
    ...newestPosts(audiencesInGroup(user, groupId), [WITHOUT_MERE_DATES, forMembers]),
    cacheName: `forum/${groupId}`,
  };
}

export function membershipSource(groupId: string, userId: string): Source<Membership> {
  return documentSource<Membership>('memberships', membershipId(groupId, userId));
}

interface MemberQuestion {
  groupId: string;
  state?: Membership['state'];
  search?: string;
}

export function membersSource(question: MemberQuestion, more: Filter[] = []): Source<Membership> {
  const { groupId, state = 'active', search = '' } = question;
  const filters: Filter[] = [['groupId', '==', groupId], ['state', '==', state], ...more];
  const pageSize = state === 'requested' ? GROUP_LIMITS.approvalsAtOnce : undefined;
  return searchSource<Membership>(
    { collection: 'memberships', filters, order: BY_NAME, pageSize },
    search,
  );
}

export function ownRequestsSource(userId: string): Source<Membership> {
  return listSource<Membership>({
    collection: 'memberships',
    filters: [
      ['userId', '==', userId],
      ['state', '==', 'requested'],
    ],
    order: orderedBy('since'),
  });
}

export function teamMembersSource({ id, groupId }: Team): Source<Membership> {
  return membersSource({ groupId }, [['teamIds', 'array-contains', id]]);
}

export function teamsSource(groupId: string): Source<Team> {
  return listSource<Team>({
    collection: 'teams',
    filters: [['groupId', '==', groupId]],
    order: BY_NAME,
    pageSize: GROUP_LIMITS.teams,
  });
}

export function teamSource(teamId: string): Source<Team> {
  return documentSource<Team>('teams', teamId);
}

export function saveGroup(input: GroupSave): Promise<void> {
  return call('saveGroup', input);
}

export function closeGroup(groupId: string): Promise<void> {
  return call('closeGroup', { groupId });
}

export function changeMembership(change: MembershipChange): Promise<void> {
  return call('changeMembership', change);
}

export function followGroup(groupId: string, following: boolean): Promise<void> {
  return call('followGroup', { groupId, following });
}

export function councilFigures(groupId: string): Promise<CouncilFigures> {
  return call('councilFigures', { groupId });
}

export async function approveRequests(groupId: string, userIds: string[]): Promise<void> {
  await call('approveRequests', { groupId, userIds });
}

export function saveTeam(input: TeamInput): Promise<void> {
  return call('saveTeam', input);
}

export function deleteTeam(teamId: string): Promise<void> {
  return call('deleteTeam', { teamId });
}
