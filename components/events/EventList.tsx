import type { ReactElement } from 'react';
import { LiveRows, type LiveRowsProps } from '@/components/lists/LiveRows';
import { Column } from '@/components/ui/Column';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { EventPost } from '@/domain/events/eventPost';
import { dayOf } from '@/domain/time/days';
import { useNow } from '@/hooks/ui/useNow';
import { formatDayHeading } from '@/lib/i18n/eventTimes';
import { EventCard } from './EventCard';

interface Props extends Pick<LiveRowsProps<EventPost>, 'list' | 'empty' | 'header'> {
  /** Events that began earlier stand under this day. Today, unless given. */
  firstDay?: number;
}

/** Events under the headings of their days. */
export function EventList({ firstDay, ...rows }: Props): ReactElement {
  const now = useNow();
  const listedDay = ({ event }: EventPost): number =>
    dayOf(Math.max(event.startsAt, firstDay ?? now));
  return (
    <LiveRows
      {...rows}
      renderRow={(post, previous) => (
        <Column gap="sm">
          {(!previous || listedDay(previous) !== listedDay(post)) && (
            <SectionTitle>{formatDayHeading(listedDay(post), now)}</SectionTitle>
          )}
          <EventCard post={post} />
        </Column>
      )}
    />
  );
}
