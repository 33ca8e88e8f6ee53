import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LongCard } from '@/components/lists/LongCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Look } from '@/constants/ui';
import type { ListedDate, Outcome } from '@/domain/calendarImport/calls';
import { useNow } from '@/hooks/ui/useNow';
import { formatTimes } from '@/lib/i18n/eventTimes';

const LOOKS: Record<Outcome, Look> = {
  added: { icon: 'add', tone: 'success' },
  changed: { icon: 'swap-horizontal', tone: 'info' },
  cancelled: { icon: 'close', tone: 'danger' },
  tooLong: { icon: 'remove', tone: 'neutral' },
};

export function OutcomeList({
  outcome,
  dates,
}: {
  outcome: Outcome;
  dates: ListedDate[];
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      <SectionTitle>{t(`calendarImport.${outcome}`, { count: dates.length })}</SectionTitle>
      <LongCard
        rows={dates}
        renderRow={(date, position) => (
          <ListRow
            key={position}
            leading={<IconTile {...LOOKS[outcome]} />}
            title={date.title}
            subtitle={formatTimes(date, now)}
          />
        )}
      />
    </>
  );
}
