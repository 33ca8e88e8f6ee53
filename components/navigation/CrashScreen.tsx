import { router, type ErrorBoundaryProps } from 'expo-router';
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

  /** Trying again opens the same screen, which may fail every time. */
  function leave(): void {
    router.replace('/');
  }

  return (
    <Screen title={t('onboarding.appName')} onBack={leave}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('refusals.internal')}
        action={{ label: t('kit.retry'), onPress: retry }}
      />
    </Screen>
  );
}
