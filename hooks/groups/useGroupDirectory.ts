import type { Group, GroupKind } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import type { Live } from '@/hooks/lists/useLiveList';
import { useSearchResults } from '@/hooks/search/useSearchResults';
import { directorySource, groupsSource } from '@/lib/api/groups';

interface GroupDirectory {
  list: Live<Group>;
  isOwn: (group: Group) => boolean;
}

const nameOf = (group: Group): string => group.name;

/** The person's own groups, and after them the rest of the region's. */
export function useGroupDirectory(kind: GroupKind | 'all', typed: string): GroupDirectory {
  const { user } = useAccount();
  const isOwn = (group: Group): boolean => mayInGroup(user, group.id, 'takePart');
  const regional = useSearchResults(
    typed,
    (search) => directorySource(user.regionId, kind, search),
    nameOf,
  );
  const own = useSearchResults(typed, () => groupsSource(Object.keys(user.groups)), nameOf);
  // Whichever list answers first can paint.
  const ownRows = own.known ? own.rows : regional.rows.filter(isOwn);
  const rows = [
    ...ownRows.filter((group) => kind === 'all' || group.kind === kind),
    ...regional.rows.filter((group) => !isOwn(group)),
  ];
  return { list: { ...regional, rows }, isOwn };
}
