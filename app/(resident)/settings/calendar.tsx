import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubscriptionLink } from '@/components/events/SubscriptionLink';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSecretLinks } from '@/hooks/forms/useSecretLinks';
import { calendarLink } from '@/lib/api/calendars';
import { goBack } from '@/lib/navigation';

export default function CalendarSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    links: url,
    busy,
    show,
    replace,
  } = useSecretLinks(calendarLink, {
    title: t('calendars.replaceQuestion'),
    message: t('calendars.replaceWarning'),
    confirmLabel: t('calendars.replace'),
  });

  return (
    <Screen title={t('calendars.subscription')} onBack={goBack}>
      <ScrollBody>
        <EmptyState
          icon="sync-outline"
          title={t('calendars.intro')}
          hint={t('calendars.explanation')}
        />
        {url ? (
          <SubscriptionLink url={url} />
        ) : (
          <Button icon="link" label={t('calendars.show')} busy={busy} onPress={show} />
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
