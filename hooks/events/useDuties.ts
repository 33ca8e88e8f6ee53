import { dutiesIn, type Duty } from '@/domain/events/duties';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { helpedEventsSource } from '@/lib/api/shifts';
import { holdListLast } from '@/lib/sync/lists';

/** The reader's shifts that are running or still to come. */
export function useDuties(): Duty[] {
  const { user } = useAccount();
  const now = useNow();
  const { rows } = useLiveList(helpedEventsSource(user, now), holdListLast);
  return dutiesIn(rows, user.id, now);
}
