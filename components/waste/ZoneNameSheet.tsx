import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextSheet, type TextSheetProps } from '@/components/forms/TextSheet';
import { WASTE_LIMITS, zoneForm } from '@/domain/waste/calls';

export function ZoneNameSheet(sheet: TextSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextSheet
      {...sheet}
      schema={zoneForm}
      label={t('waste.zoneName')}
      hint={t('waste.zoneNameHint')}
      limit={WASTE_LIMITS.zoneName}
    />
  );
}
