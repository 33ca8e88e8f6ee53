import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportedList } from '@/components/calendarImport/ImportedList';
import { dayOf } from '@/domain/time/days';
import { comingPickups, kindsIn, type WasteZone } from '@/domain/waste/zone';
import { useNow } from '@/hooks/ui/useNow';
import { removeWasteKind } from '@/lib/api/waste';
import { openKindScreen } from './kindScreens';
import { lookOf } from './looks';

/** No file takes away another kind than its own, so one that is wrong or renamed is removed here. */
export function ImportedKinds({
  groupId,
  zone,
}: {
  groupId: string;
  zone: WasteZone;
}): ReactElement {
  const { t } = useTranslation();
  const coming = comingPickups(zone.pickups, dayOf(useNow()));
  return (
    <ImportedList
      heading={t('wasteDates.kinds')}
      rows={kindsIn(coming).map((kind) => ({
        id: kind,
        look: lookOf(kind),
        title: kind,
        dateCount: coming.filter((pickup) => pickup.kind === kind).length,
        onPress: () => openKindScreen('kind', { groupId, zoneId: zone.id, kind }),
        removal: {
          title: t('waste.removeKindQuestion', { kind }),
          message: t('waste.removeKindWarning'),
          confirmLabel: t('waste.removeKind', { kind }),
          onRemove: () => removeWasteKind({ groupId, zoneId: zone.id }, kind),
        },
      }))}
    />
  );
}
