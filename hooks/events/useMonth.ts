import { useMemo } from 'react';
import { distinctEvents, type AgendaEntry } from '@/domain/events/agenda';
import type { EventPost } from '@/domain/events/eventPost';
import { monthOf, overlaps } from '@/domain/time/days';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList, type Live } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { acceptedSource, eventsSource, ownEventsSource, span } from '@/lib/api/events';
import { holdListLast } from '@/lib/sync/lists';
import { useOwnShifts } from './useOwnShifts';

/** A month's events in the selected municipalities, and the reader's own dates wherever they are. */
export function useMonth(
  month: number,
  onlyAccepted: boolean,
): { events: Live<EventPost>; shifts: AgendaEntry[] } {
  const account = useAccount();
  const within = useMemo(() => span.month(month), [month]);
  const list = useLiveList((onlyAccepted ? acceptedSource : eventsSource)(account, within));
  const own = useLiveList(ownEventsSource(account.user, within), holdListLast).rows;
  const shifts = useOwnShifts(Math.min(month, monthOf(useNow())), list.rows);

  const isShown = (entry: AgendaEntry): boolean =>
    overlaps(entry, within.period) && (!onlyAccepted || entry.answer === 'accepted');
  const rows = onlyAccepted ? list.rows : distinctEvents([...own, ...list.rows]);
  return { events: { ...list, rows }, shifts: shifts.filter(isShown) };
}
