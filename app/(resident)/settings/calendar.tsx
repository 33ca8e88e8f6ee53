import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubscriptionLink } from '@/components/events/SubscriptionLink';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { calendarLink } from '@/lib/api/calendars';
import { goBack } from '@/lib/navigation';
import { confirm } from '@/lib/stores/dialog';

export default function CalendarSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [url, setUrl] = useState<string>();
  const { run: fetchLink, busy } = useAction((rotate: boolean) =>
    calendarLink(rotate).then(setUrl),
  );

  async function replace(): Promise<void> {
    const isSure = await confirm({
      title: t('calendars.replaceQuestion'),
      message: t('calendars.replaceWarning'),
      confirmLabel: t('calendars.replace'),
      destructive: true,
    });
    if (isSure) await fetchLink(true);
  }

  return (
    <Screen title={t('calendars.subscription')} onBack={goBack}>
      <ScrollBody>
        <Text tone="quiet">{t('calendars.explanation')}</Text>
        {url ? (
          <SubscriptionLink url={url} />
        ) : (
          <Button
            icon="link"
            label={t('calendars.show')}
            busy={busy}
            onPress={() => fetchLink(false)}
          />
        )}
        <Banner
          tone="warm"
          icon="key-outline"
          title={t('calendars.secret')}
          hint={t('calendars.secretHint')}
        />
        {url && (
          <Button variant="danger" label={t('calendars.replace')} busy={busy} onPress={replace} />
        )}
      </ScrollBody>
    </Screen>
  );
}
