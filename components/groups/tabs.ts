import type { Group } from '@/domain/groups/group';

export const GROUP_TABS = ['posts', 'forum', 'agenda', 'members', 'portrait'] as const;
export type GroupTab = (typeof GROUP_TABS)[number];

export interface TabProps {
  group: Group;
  tab: GroupTab;
}
