import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '@/components/groups/GroupRow';
import { EnterCodeButton } from '@/components/invitations/EnterCodeButton';
import { NoRows } from '@/components/lists/NoRows';
import { MenuCard } from '@/components/ui/MenuCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { groupSource, groupsSource, ownRequestsSource } from '@/lib/api/groups';

/** What a guest has in place of the village: their groups, and those that they wait to join. */
export function GuestGroups(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const groups = useLiveList(groupsSource(Object.keys(user.groups)));
  const requests = useLiveList(ownRequestsSource(user.id)).rows;
  return (
    <>
      {!groups.known && <NoRows of={groups} skeleton="row" />}
      {groups.rows.length > 0 && (
        <MenuCard>
          {groups.rows.map((group) => (
            <GroupRow key={group.id} group={group} />
          ))}
        </MenuCard>
      )}
      {requests.length > 0 && <SectionTitle>{t('guests.waiting')}</SectionTitle>}
      {requests.map(({ groupId }) => (
        <RequestedGroup key={groupId} groupId={groupId} />
      ))}
      <EnterCodeButton />
      <Text variant="small" tone="quiet" centered>
        {t('guests.explanation')}
      </Text>
    </>
  );
}

function RequestedGroup({ groupId }: { groupId: string }): ReactElement | undefined {
  const { data: group } = useLiveDocument(groupSource(groupId));
  return (
    group && (
      <MenuCard>
        <GroupRow group={group} />
      </MenuCard>
    )
  );
}
