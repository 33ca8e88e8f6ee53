import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet, type NameSheetProps } from '@/components/forms/NameSheet';
import { WASTE_LIMITS, zoneForm } from '@/domain/waste/calls';

export function ZoneNameSheet(sheet: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NameSheet
      {...sheet}
      schema={zoneForm}
      label={t('waste.zoneName')}
      hint={t('waste.zoneNameHint')}
      limit={WASTE_LIMITS.zoneName}
    />
  );
}
