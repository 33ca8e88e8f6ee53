import { dutiesIn, type Duty } from '@/domain/shifts/duties';
import { helpedEventsSource } from '@/lib/api/shifts';
import { holdListLast } from '@/lib/sync/lists';

import { useAccount } from './useAccount';
import { useLiveList } from './useLiveList';
import { useNow } from './useNow';

/** The reader's shifts that are running or still to come. */
export function useDuties(): Duty[] {
  const { user } = useAccount();
  const now = useNow();
  const { rows } = useLiveList(helpedEventsSource(user, now), holdListLast);
  return dutiesIn(rows, user.id, now);
}
