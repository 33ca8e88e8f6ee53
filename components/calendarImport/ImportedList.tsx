import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { MenuCard } from '@/components/ui/MenuCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Look } from '@/constants/ui';
import { RemoveButton } from './RemoveButton';

interface Imported {
  id: string;
  look: Look;
  title: string;
  dateCount: number;
  onPress?: () => void;
  removal: ComponentProps<typeof RemoveButton>;
}

/** What earlier imports have brought, each with a way to remove it. */
export function ImportedList({
  rows,
  heading,
}: {
  rows: Imported[];
  heading?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle>{heading ?? t('calendarImport.imported')}</SectionTitle>
      <MenuCard>
        {rows.map(({ id, look, title, dateCount, onPress, removal }) => (
          <ListRow
            key={id}
            leading={<IconTile {...look} />}
            title={title}
            subtitle={t('calendarImport.comingDates', { count: dateCount })}
            onPress={onPress}
            trailing={<RemoveButton {...removal} />}
          />
        ))}
      </MenuCard>
    </>
  );
}
