import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { services } from '@/lib/services';

export function NameRow(): ReactElement {
  const { t } = useTranslation();
  const whomToAsk = t('settings.name.ask', { ...services().operator });
  return (
    <ListRow
      leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
      title={t('settings.name.label')}
      subtitle={`${t('settings.name.locked')} ${whomToAsk}`}
    />
  );
}
