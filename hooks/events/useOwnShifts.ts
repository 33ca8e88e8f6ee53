import { agendaOf, type AgendaEntry } from '@/domain/events/agenda';
import { helps, ownEventAnswers } from '@/domain/events/answer';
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

/** Whether the reader may help at another event, whose times are still on their way. */
export function useAwaitsOtherShifts(postId: string, now: number): boolean {
  const helped = useLiveList(helpedEventsSource(useAccount().user, now), holdListLast);
  const atHand = [postId, ...helped.rows.map(({ id }) => id)];
  const isOneMissing = Object.entries(useOwnAnswers(ownEventAnswers.of)).some(
    ([id, answer]) => helps(answer) && answer.endsAt > now && !atHand.includes(id),
  );
  return helped.status === 'loading' && (!helped.known || isOneMissing);
}
