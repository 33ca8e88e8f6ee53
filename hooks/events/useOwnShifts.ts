import { agendaOf, type AgendaEntry } from '@/domain/events/agenda';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { helpedEventsSource } from '@/lib/api/shifts';
import { holdListLast } from '@/lib/sync/lists';

/** The reader's shifts that end after `since`. */
export function useOwnShifts(since: number): AgendaEntry[] {
  const { user } = useAccount();
  const { rows } = useLiveList(helpedEventsSource(user, since), holdListLast);
  return agendaOf(user, rows).filter(({ shift, endsAt }) => shift && endsAt > since);
}
