import type { ReactElement } from 'react';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { isFrozen, type Group } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useInviteAction } from '@/hooks/groups/useInviteAction';
import { RequestsRow } from './RequestsRow';

/** The ways by which a group grows: any member invites, and admins answer requests. */
export function Newcomers({ group }: { group: Group }): ReactElement | null {
  const isAdmin = mayInGroup(useAccount().user, group.id, 'administer');
  const invitation = useInviteAction(group);
  if (isFrozen(group)) return null;
  return (
    <MenuCard>
      {isAdmin && <RequestsRow groupId={group.id} />}
      <MenuRow {...invitation} chevron={isAdmin} />
    </MenuCard>
  );
}
