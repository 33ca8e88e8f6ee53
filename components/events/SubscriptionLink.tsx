import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyCard } from '@/components/forms/CopyCard';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/lib/stores/toast';

export function SubscriptionLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();

  function openCalendarApp(): void {
    openURL(url.replace(/^https?/, 'webcal')).catch(() => showToast(t('calendars.noApp')));
  }

  return (
    <CopyCard label={t('calendars.yourLink')} text={url} copyLabel={t('calendars.copy')}>
      <Button icon="calendar-outline" label={t('calendars.openApp')} onPress={openCalendarApp} />
    </CopyCard>
  );
}
