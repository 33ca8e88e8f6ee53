import { servesThePublic, type Group } from '@/domain/groups/group';

export type GroupTab = 'posts' | 'forum' | 'agenda' | 'members' | 'portrait';

/** A shop or an office shows its forum and members only to its members, and last. */
export function tabsOf({ kind }: Group, isMember: boolean): GroupTab[] {
  if (!servesThePublic(kind)) return ['posts', 'forum', 'agenda', 'members', 'portrait'];
  const forAll: GroupTab[] = ['posts', 'portrait', 'agenda'];
  return isMember ? [...forAll, 'forum', 'members'] : forAll;
}

export interface TabProps {
  group: Group;
  tab: GroupTab;
}
