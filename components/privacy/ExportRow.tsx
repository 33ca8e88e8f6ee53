import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAction } from '@/hooks/actions/useAction';
import { exportData } from '@/lib/api/privacy';
import { services } from '@/lib/services';

async function shareExport(): Promise<void> {
  const text = JSON.stringify(await exportData(), null, 2);
  await services().device.shareFile({ name: 'tilia.json', mimeType: 'application/json', text });
}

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
