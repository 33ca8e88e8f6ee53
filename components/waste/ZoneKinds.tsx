import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { dayOf } from '@/domain/time/days';
import { comingPickups, kindsIn, type WasteZone } from '@/domain/waste/zone';
import { useNow } from '@/hooks/ui/useNow';
import { openKindScreen } from './kindScreens';
import { lookOf } from './looks';

interface Props {
  groupId: string;
  zone: WasteZone;
}

export function ZoneKinds({ groupId, zone }: Props): ReactElement | null {
  const { t } = useTranslation();
  const coming = comingPickups(zone.pickups, dayOf(useNow()));
  const countOf = (kind: string): number => coming.filter((one) => one.kind === kind).length;
  if (coming.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('wasteDates.kinds')}</SectionTitle>
      <MenuCard>
        {kindsIn(coming).map((kind) => (
          <MenuRow
            key={kind}
            {...lookOf(kind)}
            label={kind}
            hint={t('calendarImport.comingDates', { count: countOf(kind) })}
            onPress={() => openKindScreen('kind', { groupId, zoneId: zone.id, kind })}
          />
        ))}
      </MenuCard>
    </>
  );
}
