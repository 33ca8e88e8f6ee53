import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { enrolmentsSource } from '@/lib/api/dependants';
import { holdListAnew } from '@/lib/sync/lists';

/** For an admin, by member: whom they have enrolled in the group, or in that team of it. */
export function useEnrolledNames(groupId: string, teamId?: string): (userId: string) => string {
  const { rows } = useLiveList(enrolmentsSource(useAccount().user, groupId), holdListAnew);
  return (userId) =>
    (rows.find(({ id }) => id === userId)?.dependants ?? [])
      .filter(({ teamIds }) => !teamId || teamIds.includes(teamId))
      .map(({ firstName }) => firstName)
      .join(', ');
}
