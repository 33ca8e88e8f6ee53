import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { keyOfDays, WASTE_LINK, zoneKeeperOf } from '@/domain/waste/zone';
import { useAccount } from '@/hooks/account/useAccount';
import { useWasteDays } from '@/hooks/waste/useWasteDays';
import { CollectionRow } from './CollectionRow';

const SHOWN_DAYS = 2;

/** The card on the Village tab, once there is a collection calendar, or for those who can add one. */
export function NextCollections(): ReactElement | null {
  const { t } = useTranslation();
  const { zones, zone, days, today } = useWasteDays();
  const { user } = useAccount();
  const hasZones = zones.rows.length > 0;
  if (!hasZones && !(zones.known && zoneKeeperOf(user))) return null;
  return (
    <MenuCard>
      <MenuRow
        icon="calendar-number-outline"
        label={t('waste.title')}
        hint={zone?.name ?? t(hasZones ? 'waste.invitation' : 'waste.noZones')}
        onPress={() => router.navigate(WASTE_LINK)}
      />
      {days.slice(0, SHOWN_DAYS).map((next) => (
        <CollectionRow key={keyOfDays(next)} {...next} today={today} />
      ))}
    </MenuCard>
  );
}
