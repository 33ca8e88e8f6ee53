import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNote } from '@/components/lists/ConnectionNote';
import { NoRows } from '@/components/lists/NoRows';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { CollectionDays } from '@/components/waste/CollectionDays';
import { ManageZonesRow } from '@/components/waste/ManageZonesRow';
import { WasteChoices } from '@/components/waste/WasteChoices';
import { WasteReminders } from '@/components/waste/WasteReminders';
import { useWasteDays } from '@/hooks/waste/useWasteDays';
import { goBack } from '@/lib/navigation';

export default function WasteScreen(): ReactElement {
  const { t } = useTranslation();
  const { zones, zone, days, today } = useWasteDays();
  return (
    <Screen title={t('waste.title')} onBack={goBack}>
      <ConnectionNote of={zones} />
      <ScrollBody>
        <ManageZonesRow />
        {zones.rows.length > 0 ? (
          <WasteChoices zones={zones.rows} zone={zone} />
        ) : (
          <NoRows
            of={zones}
            empty={{
              icon: 'trash-bin-outline',
              title: t('waste.noDates'),
              hint: t('waste.noDatesHint'),
            }}
          />
        )}
        {zone && <CollectionDays zone={zone} days={days} today={today} />}
        {zone && <WasteReminders />}
      </ScrollBody>
    </Screen>
  );
}
