import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { services } from '@/lib/services';

export function PhotosRefused(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warm"
      icon="images-outline"
      title={t('pictures.refused')}
      hint={t('pictures.refusedHint')}
      action={{
        label: t('pictures.openSettings'),
        onPress: () => services().device.openSettings(),
      }}
    />
  );
}
