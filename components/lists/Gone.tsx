import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function Gone(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="leaf-outline" title={t('lists.gone')} hint={t('lists.goneHint')} />;
}
