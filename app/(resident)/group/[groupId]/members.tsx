import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminScreen } from '@/components/groups/AdminScreen';
import { MemberList } from '@/components/groups/MemberList';

export default function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AdminScreen title={t('groupAdmin.members')}>
      {(group) => <MemberList groupId={group.id} />}
    </AdminScreen>
  );
}
