import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LongCard } from '@/components/lists/LongCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { CollectionDay, WasteZone } from '@/domain/waste/zone';

import { CollectionRow } from './CollectionRow';

interface Props {
  zone: WasteZone;
  /** Those of the zone's coming days that the person cares about. */
  days: CollectionDay[];
  today: number;
}

export function CollectionDays({ zone, days, today }: Props): ReactElement {
  const { t } = useTranslation();
  const hasComingDates = zone.pickups.some(({ day }) => day >= today);
  return (
    <>
      <SectionTitle>{t('waste.next')}</SectionTitle>
      {days.length > 0 ? (
        <LongCard
          rows={days}
          renderRow={(row) => <CollectionRow key={row.day} {...row} today={today} />}
        />
      ) : (
        <Text tone="quiet">{t(hasComingDates ? 'waste.noneComing' : 'waste.notEntered')}</Text>
      )}
    </>
  );
}
