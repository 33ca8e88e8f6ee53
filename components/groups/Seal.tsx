import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/ui/StatusPill';

export function Seal(): ReactElement {
  const { t } = useTranslation();
  return <StatusPill tone="info" icon="shield-checkmark" label={t('official.seal')} />;
}
