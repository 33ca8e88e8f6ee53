import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Gone } from '@/components/lists/Gone';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/navigation';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('onboarding.appName')} onBack={goBack}>
      <Gone />
    </Screen>
  );
}
