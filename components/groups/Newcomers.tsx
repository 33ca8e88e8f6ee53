import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { isFrozen, requestsLink, type Group } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useInviteAction } from '@/hooks/groups/useInviteAction';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { membersSource } from '@/lib/api/groups';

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

function RequestsRow({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const requests = useLiveList(membersSource({ groupId, state: 'requested' }));
  return (
    <MenuRow
      icon="person-add-outline"
      tone="warm"
      label={t('groupAdmin.requested.title')}
      badge={requests.rows.length}
      onPress={() => router.navigate(requestsLink(groupId))}
    />
  );
}
