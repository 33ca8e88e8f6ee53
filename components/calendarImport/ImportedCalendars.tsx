import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { MenuCard } from '@/components/ui/MenuCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useRequest } from '@/hooks/lists/useRequest';
import { listCalendars, removeCalendar } from '@/lib/api/calendarImport';
import { RemoveButton } from './RemoveButton';

/** The calendars from which a group has coming dates. */
export function ImportedCalendars({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: calendars = [] } = useRequest(useCallback(() => listCalendars(groupId), [groupId]));
  if (calendars.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('calendarImport.imported')}</SectionTitle>
      <MenuCard>
        {calendars.map(({ id, firstTitle: title, dateCount: count }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="calendar-outline" tone="primary" />}
            title={t('calendarImport.calendarWith', { title })}
            subtitle={t('calendarImport.comingDates', { count })}
            trailing={
              <RemoveButton
                title={t('calendarImport.removeQuestion', { title })}
                message={t('calendarImport.removeWarning', { count })}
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
