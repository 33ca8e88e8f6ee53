import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupTables } from '@/components/answers/GroupTables';
import { AdminScreen } from '@/components/groups/AdminScreen';

export default function ListsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AdminScreen title={t('tables.title')}>{({ id }) => <GroupTables groupId={id} />}</AdminScreen>
  );
}
