import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { openWebsite } from '@/lib/navigation';
import { services } from '@/lib/services';
import { downloadAddress } from '@/lib/settings';

/** Takes the place of every screen while the app is older than the operator's minimum. */
export function UpdateScreen(): ReactElement {
  const { t } = useTranslation();
  const url = downloadAddress();
  const { tabs } = services().device;
  const onPress = tabs?.reload ?? (url ? () => openWebsite(url) : undefined);
  return (
    <Screen title={t('onboarding.appName')}>
      <ScrollBody>
        <EmptyState
          icon="arrow-up-circle-outline"
          title={t('update.title')}
          hint={t(tabs ? 'desk.updateHint' : 'update.hint')}
          action={onPress && { label: t('update.action'), onPress }}
        />
      </ScrollBody>
    </Screen>
  );
}
