import { useTranslation } from 'react-i18next';

import type { EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { answered, stateOf, type AttendanceState } from '@/domain/events/places';
import { agendaSource, answerEvent } from '@/lib/api/events';
import { askForNotifications } from '@/lib/push';
import { confirm } from '@/lib/stores/dialog';
import { showToast } from '@/lib/stores/toast';
import { holdList, listFor } from '@/lib/sync/lists';
import { dropPrediction } from '@/lib/sync/predictions';

import { useAccount } from './useAccount';
import { useNow } from './useNow';
import { usePredicted } from './usePredicted';

/** An event as its reader stands to it, with their latest answer already counted. */
export interface Attending {
  event: EventDetails;
  state: AttendanceState;
  /** From 1, or 0 when the reader is not waiting. */
  waitingPosition: number;
  isSending: boolean;
  now: number;
  accept: () => void;
  decline: () => void;
}

export function useAttendance(post: EventPost): Attending {
  const { t } = useTranslation();
  const { user } = useAccount();
  const now = useNow(post.event.endsAt);
  const key = `answer/${post.id}`;
  const [event, predict] = usePredicted(
    key,
    post.event,
    (actual, predicted) => stateOf(actual, user.id) === stateOf(predicted, user.id),
  );
  const state = stateOf(event, user.id);

  async function accept(): Promise<void> {
    const expected = answered(event, user.id, true);
    const worked = await predict(expected, async () => {
      const given = await answerEvent(post.id, true);
      if (given === stateOf(expected, user.id)) return;
      dropPrediction(key);
      if (given === 'waitlisted') showToast(t('events.lastPlaceGone'));
    });
    if (!worked) return;
    // A released list goes on listening, which puts the event in the agenda's offline copy.
    const release = holdList(listFor(agendaSource(user, now)));
    release();
    askForNotifications();
  }

  async function decline(): Promise<void> {
    const left = answered(event, user.id, false);
    const losesTurn = state !== 'declined' && event.waitingIds.some((id) => id !== user.id);
    const question = {
      title: t('events.giveUpQuestion'),
      message: t('events.giveUpWarning'),
      confirmLabel: t('events.giveUp'),
    };
    if (losesTurn && !(await confirm(question))) return;
    await predict(left, () => answerEvent(post.id, false));
  }

  const waitingPosition = event.waitingIds.indexOf(user.id) + 1;
  return { event, state, waitingPosition, isSending: event !== post.event, now, accept, decline };
}
