import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminScreen } from '@/components/groups/AdminScreen';
import { OutsiderList } from '@/components/groups/OutsiderList';

export default function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AdminScreen title={t('groupAdmin.requested.title')}>
      {(group) => <OutsiderList groupId={group.id} state="requested" />}
    </AdminScreen>
  );
}
