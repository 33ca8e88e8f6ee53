import type { ReactElement } from 'react';
import { LiveRows, type LiveRowsProps } from '@/components/lists/LiveRows';
import type { EventPost } from '@/domain/events/eventPost';
import { dayOf } from '@/domain/time/days';
import { useNow } from '@/hooks/ui/useNow';
import { EventRow } from './EventRow';

interface Props extends Pick<LiveRowsProps<EventPost>, 'list' | 'empty' | 'header'> {
  /** Events that began earlier stand under this day. Today, unless given. */
  firstDay?: number;
  groupId?: string;
}

export function EventList({ firstDay, groupId, ...rows }: Props): ReactElement {
  const today = dayOf(useNow());
  return (
    <LiveRows
      {...rows}
      skeleton="row"
      renderRow={(post) => <EventRow post={post} firstDay={firstDay ?? today} groupId={groupId} />}
    />
  );
}
