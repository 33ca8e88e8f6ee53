import { agendaOf, type AgendaEntry } from '@/domain/events/agenda';
import { ownEventAnswers } from '@/domain/events/answer';
import type { EventPost } from '@/domain/events/eventPost';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useOwnAnswers } from '@/hooks/posts/useOwnAnswers';
import { helpedEventsSource } from '@/lib/api/shifts';
import { holdListLast } from '@/lib/sync/lists';

/** The reader's shifts that end after `since`. Those of the events `atHand` show without a wait. */
export function useOwnShifts(since: number, atHand: EventPost[] = []): AgendaEntry[] {
  const { user } = useAccount();
  const { rows } = useLiveList(helpedEventsSource(user, since), holdListLast);
  const answers = useOwnAnswers(ownEventAnswers.of);
  return agendaOf(user, [...rows, ...atHand], answers).filter(
    ({ shift, endsAt }) => shift && endsAt > since,
  );
}
