import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAction } from '@/hooks/actions/useAction';
import { shareExport } from '@/lib/shareFiles';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useAction(shareExport);
  return (
    <MenuRow
      icon="download-outline"
      tone="success"
      label={t('account.export')}
      hint={busy ? t('kit.loading') : undefined}
      onPress={() => busy || run()}
    />
  );
}
