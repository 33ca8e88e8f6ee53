import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { operator } from '@/lib/settings';

export function NameRow(): ReactElement {
  const { t } = useTranslation();
  const support = operator();
  const whomToAsk = support ? t('settings.name.ask', support) : t('settings.name.askOperator');
  return (
    <ListRow
      leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
      title={t('settings.name.label')}
      subtitle={`${t('settings.name.locked')} ${whomToAsk}`}
    />
  );
}
