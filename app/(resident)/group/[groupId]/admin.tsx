import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminMenu } from '@/components/groups/AdminMenu';
import { AdminScreen } from '@/components/groups/AdminScreen';
import { CloseGroupButton } from '@/components/groups/CloseGroupButton';
import { TeamList } from '@/components/groups/TeamList';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function GroupAdminScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AdminScreen title={t('groupAdmin.title')}>
      {(group) => (
        <ScrollBody>
          <AdminMenu group={group} />
          <TeamList offersNew groupId={group.id} />
          <CloseGroupButton group={group} />
        </ScrollBody>
      )}
    </AdminScreen>
  );
}
