import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { askForNotifications, usePushPermission } from '@/lib/push';
import { services } from '@/lib/services';

/** Asks for the permission to notify, and shows the way to the phone's settings after a no. */
export function PushHint(): ReactElement | null {
  const { t } = useTranslation();
  const { state } = usePushPermission();
  useEffect(() => askForNotifications(), []);
  if (state !== 'refused') return null;
  return (
    <Banner
      tone="warm"
      icon="notifications-off-outline"
      title={t('notifications.refused')}
      hint={t('notifications.refusedHint')}
      action={{
        label: t('pictures.openSettings'),
        onPress: () => services().device.openSettings(),
      }}
    />
  );
}
