import { useCallback, type ReactElement } from 'react';
import type { LiveRowsProps } from '@/components/lists/LiveRows';
import { isOver } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNarrowedList } from '@/hooks/lists/useNarrowedList';
import { useNow } from '@/hooks/ui/useNow';
import type { Source } from '@/lib/sync/source';
import { EventList } from './EventList';

interface Props extends Pick<LiveRowsProps<EventPost>, 'empty' | 'header'> {
  sourceAt: (now: number) => Source<EventPost>;
  groupId?: string;
}

/** What is running or still to come. A source starts at midnight, so that it lasts the day. */
export function UpcomingEvents({ sourceAt, ...frame }: Props): ReactElement {
  const now = useNow();
  const source = sourceAt(now);
  const isAhead = useCallback(({ event }: EventPost) => !isOver(event, now), [now]);
  const list = useNarrowedList(useLiveList(source), isAhead, 1);

  return <EventList {...frame} key={source.key} list={list} />;
}
