import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dayOf, monthOf, overlaps, restOfWeek } from '@/domain/time/days';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { acceptedSource, eventsSource, span } from '@/lib/api/events';
import type { EventFilter } from './EventFilters';
import { EventList } from './EventList';
import { MonthGrid, type MonthChoice } from './MonthGrid';

/** A month's grid above its events. Choosing a day narrows them to that day. */
export function MonthEvents({ filter }: { filter: EventFilter }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [{ month, day }, setChoice] = useState<MonthChoice>({ month: monthOf(now) });
  const sourceOf = filter === 'accepted' ? acceptedSource : eventsSource;
  const list = useLiveList(sourceOf(useAccount(), span.month(month)));

  const week = restOfWeek(now);
  const marked = list.rows.filter(({ event }) => filter !== 'week' || overlaps(event, week));
  const rows = marked.filter(({ event }) => !day || overlaps(event, day));

  return (
    <EventList
      list={{ ...list, rows }}
      firstDay={day?.startsAt ?? month}
      header={
        <MonthGrid
          month={month}
          day={day}
          events={marked.map(({ event }) => event)}
          today={dayOf(now)}
          onChange={setChoice}
        />
      }
      empty={{
        icon: 'calendar-outline',
        title: t(day ? 'events.empty.day' : 'events.empty.month'),
      }}
    />
  );
}
