import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnShifts } from '@/components/shifts/OwnShifts';
import { dayOf, monthOf, overlaps, type Period } from '@/domain/time/days';
import { useMonth } from '@/hooks/events/useMonth';
import { useNow } from '@/hooks/ui/useNow';
import { EventList } from './EventList';
import { MonthGrid, type MonthChoice } from './MonthGrid';

/** A month's grid above its events. Choosing a day narrows them to that day. */
export function MonthEvents({ onlyAccepted }: { onlyAccepted: boolean }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [{ month, day }, setChoice] = useState<MonthChoice>({ month: monthOf(now) });
  const { events, shifts } = useMonth(month, onlyAccepted);

  const isListed = (times: Period): boolean => !day || overlaps(times, day);
  const listedShifts = shifts.filter(isListed);
  const dates = events.rows.map((post) => ({ ...post.event, id: post.id, post }));
  const nothing = day ? 'events.empty.day' : 'events.empty.month';

  return (
    <EventList
      list={{ ...events, rows: events.rows.filter(({ event }) => isListed(event)) }}
      firstDay={day?.startsAt ?? month}
      header={
        <>
          <MonthGrid
            month={month}
            day={day}
            entries={[...dates, ...shifts]}
            today={dayOf(now)}
            onChange={setChoice}
          />
          <OwnShifts shifts={listedShifts} />
        </>
      }
      empty={{
        icon: 'calendar-outline',
        title: t(listedShifts.length > 0 ? 'shifts.nothingElse' : nothing),
      }}
    />
  );
}
