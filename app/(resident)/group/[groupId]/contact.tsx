import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminScreen } from '@/components/groups/AdminScreen';
import { ContactChoice } from '@/components/groups/ContactChoice';

export default function ContactPersonScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AdminScreen title={t('groups.contact.title')}>
      {(group) => <ContactChoice group={group} />}
    </AdminScreen>
  );
}
