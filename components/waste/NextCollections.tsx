import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { WASTE_LINK } from '@/domain/waste/zone';
import { useWasteDays } from '@/hooks/useWasteDays';

import { CollectionRow } from './CollectionRow';

const SHOWN_DAYS = 2;

/** The card on the Village tab, once the municipality has a collection calendar. */
export function NextCollections(): ReactElement | null {
  const { t } = useTranslation();
  const { zones, zone, days, today } = useWasteDays();
  if (zones.rows.length === 0) return null;
  return (
    <MenuCard>
      <MenuRow
        icon="calendar-number-outline"
        label={t('waste.title')}
        hint={zone?.name ?? t('waste.invitation')}
        onPress={() => router.navigate(WASTE_LINK)}
      />
      {days.slice(0, SHOWN_DAYS).map((next) => (
        <CollectionRow key={next.day} {...next} today={today} />
      ))}
    </MenuCard>
  );
}
