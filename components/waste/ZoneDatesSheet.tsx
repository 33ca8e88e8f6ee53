import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { dayOf } from '@/domain/time/days';
import { collectionDays, type WasteZone } from '@/domain/waste/zone';
import { useNow } from '@/hooks/ui/useNow';
import { CollectionDays } from './CollectionDays';

interface Props {
  zone: WasteZone;
  onClose: () => void;
}

/** The zone's dates as residents see them, so that an editor can check an import. */
export function ZoneDatesSheet({ zone, onClose }: Props): ReactElement {
  const today = dayOf(useNow());
  return (
    <Sheet visible title={zone.name} onClose={onClose}>
      <CollectionDays zone={zone} days={collectionDays(zone, today)} today={today} />
    </Sheet>
  );
}
