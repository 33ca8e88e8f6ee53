import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/ui/Fact';

/** Stands under a post or a notification of a kind that is newer than this app. */
export function UpdateHint(): ReactElement {
  const { t } = useTranslation();
  return <Fact icon="arrow-up-circle-outline" text={t('lists.needsUpdate')} />;
}
