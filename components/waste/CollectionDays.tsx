import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LongCard } from '@/components/lists/LongCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { CollectionDay } from '@/domain/waste/zone';

import { CollectionRow } from './CollectionRow';

export function CollectionDays({
  days,
  today,
}: {
  days: CollectionDay[];
  today: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('waste.next')}</SectionTitle>
      {days.length > 0 ? (
        <LongCard
          rows={days}
          renderRow={(row) => <CollectionRow key={row.day} {...row} today={today} />}
        />
      ) : (
        <Text tone="quiet">{t('waste.noneComing')}</Text>
      )}
    </>
  );
}
