import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { MenuCard } from '@/components/ui/MenuCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useImportedCalendars } from '@/hooks/groups/useImportedCalendars';
import { removeCalendar } from '@/lib/api/calendarImport';
import { RemoveButton } from './RemoveButton';

/** The calendars from which a group has coming dates, each with a way to remove it. */
export function ImportedCalendars({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation();
  const calendars = useImportedCalendars(groupId);
  if (calendars.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('calendarImport.imported')}</SectionTitle>
      <MenuCard>
        {calendars.map(({ id, firstTitle, dateCount }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="calendar-outline" />}
            title={t('calendarImport.calendarWith', { title: firstTitle })}
            subtitle={t('calendarImport.comingDates', { count: dateCount })}
            trailing={
              <RemoveButton
                title={t('calendarImport.removeQuestion', { title: firstTitle })}
                message={t('calendarImport.removeWarning', { count: dateCount })}
                confirmLabel={t('calendarImport.remove')}
                onRemove={() => removeCalendar(groupId, id)}
              />
            }
          />
        ))}
      </MenuCard>
    </>
  );
}
