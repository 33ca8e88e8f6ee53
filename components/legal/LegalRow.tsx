import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/MenuRow';

export function LegalRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      tone="info"
      label={t('legal.title')}
      onPress={() => router.navigate('/legal')}
    />
  );
}
