import { agendaOf, type AgendaEntry } from '@/domain/events/agenda';
import { ownEventAnswers } from '@/domain/events/answer';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useOwnAnswers } from '@/hooks/posts/useOwnAnswers';
import { helpedEventsSource } from '@/lib/api/shifts';
import { holdListLast } from '@/lib/sync/lists';

/** The reader's shifts that end after `since`. */
export function useOwnShifts(since: number): AgendaEntry[] {
  const { user } = useAccount();
  const { rows } = useLiveList(helpedEventsSource(user, since), holdListLast);
  const answers = useOwnAnswers(ownEventAnswers.of);
  return agendaOf(user, rows, answers).filter(({ shift, endsAt }) => shift && endsAt > since);
}
