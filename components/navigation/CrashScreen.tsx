import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { services } from '@/lib/services';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    services().reportFault(error);
  }, [error]);
  return (
    <Screen title={t('onboarding.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('refusals.internal')}
        action={{ label: t('kit.retry'), onPress: retry }}
      />
    </Screen>
  );
}
