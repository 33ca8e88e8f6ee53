import type { Group } from '@/domain/groups/group';

export const GROUP_TABS = ['posts', 'forum', 'agenda', 'members', 'portrait'] as const;

export interface TabProps {
  group: Group;
  tab: (typeof GROUP_TABS)[number];
}
