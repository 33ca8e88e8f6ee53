import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { tellFailure } from '@/lib/failures';
import { showToast } from '@/lib/stores/toast';

export function SubscriptionLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();

  function openCalendarApp(): void {
    openURL(url.replace(/^https?/, 'webcal')).catch(() => showToast(t('calendars.noApp')));
  }

  function copy(): void {
    setStringAsync(url).then(() => showToast(t('calendars.copied')), tellFailure);
  }

  return (
    <Card>
      <Text variant="label" tone="quiet">
        {t('calendars.yourLink')}
      </Text>
      <Text variant="small" selectable>
        {url}
      </Text>
      <Button icon="calendar-outline" label={t('calendars.openApp')} onPress={openCalendarApp} />
      <Button variant="secondary" icon="copy-outline" label={t('calendars.copy')} onPress={copy} />
    </Card>
  );
}
