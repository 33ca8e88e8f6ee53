import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '@/hooks/lists/useRequest';
import { listCalendars, removeCalendar } from '@/lib/api/calendarImport';
import { ImportedList } from './ImportedList';

/** The calendars from which a group has coming dates. */
export function ImportedCalendars({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: calendars = [] } = useRequest(useCallback(() => listCalendars(groupId), [groupId]));
  return (
    <ImportedList
      rows={calendars.map(({ id, firstTitle: title, dateCount }) => ({
        id,
        look: { icon: 'calendar-outline', tone: 'primary' },
        title: t('calendarImport.calendarWith', { title }),
        dateCount,
        removal: {
          title: t('calendarImport.removeQuestion', { title }),
          message: t('calendarImport.removeWarning', { count: dateCount }),
          confirmLabel: t('calendarImport.remove'),
          onRemove: () => removeCalendar(groupId, id),
        },
      }))}
    />
  );
}
