import { useMemo } from 'react';
import { agendaOf, distinctEvents, type AgendaEntry } from '@/domain/events/agenda';
import type { EventPost } from '@/domain/events/eventPost';
import { monthOf, overlaps } from '@/domain/time/days';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList, type Live } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { eventsSource, ownEventsSource, span } from '@/lib/api/events';
import { holdListLast } from '@/lib/sync/lists';
import { useOwnShifts } from './useOwnShifts';

/** A month's events in the selected municipalities, and the reader's own dates wherever they are. */
export function useMonth(
  month: number,
  onlyAccepted: boolean,
): { events: Live<EventPost>; shifts: AgendaEntry[] } {
  const account = useAccount();
  const within = useMemo(() => span.month(month), [month]);
  const attended = ownEventsSource(account.user, within);
  const list = useLiveList(onlyAccepted ? attended : eventsSource(account, within));
  const own = agendaOf(account.user, useLiveList(attended, holdListLast).rows).filter(
    ({ shift }) => !shift,
  );
  const shifts = useOwnShifts(Math.min(month, monthOf(useNow())));

  const isShown = (entry: AgendaEntry): boolean =>
    overlaps(entry, within.period) && (!onlyAccepted || entry.answer === 'accepted');
  const rows = distinctEvents([
    ...own.filter(isShown).map(({ post }) => post),
    ...(onlyAccepted ? [] : list.rows),
  ]);
  return { events: { ...list, rows }, shifts: shifts.filter(isShown) };
}
