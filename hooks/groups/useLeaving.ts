import { livesIn } from '@/domain/accounts/user';
import type { Group } from '@/domain/groups/group';
import { useAccount } from '@/hooks/account/useAccount';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { changeMembership } from '@/lib/api/groups';

interface Leaving {
  /** Ends a membership, or withdraws a request. */
  leave: () => Promise<void>;
  /** Someone from outside the group's region also loses its page. */
  isOutsider: boolean;
}

export function useLeaving(group: Group): Leaving {
  const isOutsider = !livesIn(useAccount().user, group.regionId);
  const closeScreen = useCloseScreen();

  async function leave(): Promise<void> {
    await changeMembership({ groupId: group.id, action: 'leave' });
    if (isOutsider) closeScreen();
  }

  return { leave, isOutsider };
}
