import { livesIn, type User } from '@/domain/accounts/user';
import { servesThePublic, type Group } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';

export type GroupTab = 'posts' | 'forum' | 'agenda' | 'members' | 'portrait';

/** A shop or an office shows its forum and members only to its members, and last. */
export function tabsOf({ id, kind, regionId }: Group, user: User): GroupTab[] {
  const isMember = mayInGroup(user, id, 'takePart');
  // Someone who waits to join from elsewhere is not among the readers of its public posts.
  if (!isMember && !livesIn(user, regionId)) return ['portrait'];
  if (!servesThePublic(kind)) return ['posts', 'forum', 'agenda', 'members', 'portrait'];
  const forAll: GroupTab[] = ['posts', 'portrait', 'agenda'];
  return isMember ? [...forAll, 'forum', 'members'] : forAll;
}

export interface TabProps {
  group: Group;
  tab: GroupTab;
}
