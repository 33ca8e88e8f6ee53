import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminScreen } from '@/components/groups/AdminScreen';
import { WebsiteSetup } from '@/components/website/WebsiteSetup';

export default function WebsiteScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AdminScreen title={t('website.title')}>
      {({ id }) => <WebsiteSetup groupId={id} />}
    </AdminScreen>
  );
}
