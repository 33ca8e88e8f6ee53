import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { services } from '@/lib/services';

const ICONS = {
  camera: 'camera-outline',
  notifications: 'notifications-off-outline',
} as const;

/** Says that a permission was refused, and leads to the phone's settings. */
export function PermissionHint({ about }: { about: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warm"
      icon={ICONS[about]}
      title={t(`${about}.refused`)}
      hint={t(`${about}.refusedHint`)}
      action={{
        label: t('pictures.openSettings'),
        onPress: () => services().device.openSettings(),
      }}
    />
  );
}
