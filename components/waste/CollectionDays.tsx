import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LongCard } from '@/components/lists/LongCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { dayOf } from '@/domain/time/days';
import {
  collectionDays,
  comingPickups,
  keyOfDays,
  type CollectionDay,
  type WasteZone,
} from '@/domain/waste/zone';

import { useNow } from '@/hooks/ui/useNow';
import { CollectionRow } from './CollectionRow';

interface Props {
  zone: WasteZone;
  /** Those of the zone's coming days that the person cares about. */
  days: CollectionDay[];
  today: number;
}

export function CollectionDays({ zone, days, today }: Props): ReactElement {
  const { t } = useTranslation();
  const hasComingDates = comingPickups(zone.pickups, today).length > 0;
  return (
    <>
      <SectionTitle>{t('waste.next')}</SectionTitle>
      {days.length > 0 ? (
        <LongCard
          rows={days}
          renderRow={(row) => <CollectionRow key={keyOfDays(row)} {...row} today={today} />}
        />
      ) : (
        <Text tone="quiet">{t(hasComingDates ? 'waste.noneComing' : 'waste.notEntered')}</Text>
      )}
    </>
  );
}

interface ZoneDatesSheetProps {
  zone: WasteZone;
  onClose: () => void;
}

/** The zone's dates as residents see them, so that an editor can check an import. */
export function ZoneDatesSheet({ zone, onClose }: ZoneDatesSheetProps): ReactElement {
  const today = dayOf(useNow());
  return (
    <Sheet visible title={zone.name} onClose={onClose}>
      <CollectionDays zone={zone} days={collectionDays(zone, today)} today={today} />
    </Sheet>
  );
}
