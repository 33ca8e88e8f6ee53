import { useTranslation } from 'react-i18next';
import type { User } from '@/domain/accounts/user';
import type { EventPost } from '@/domain/events/eventPost';
import { answered, stateOf, type AttendanceState, type Participants } from '@/domain/participants';
import { useAccount } from '@/hooks/account/useAccount';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { speak } from '@/lib/device/speech';
import { askForNotifications } from '@/lib/push';
import { confirm, type Question } from '@/lib/stores/dialog';
import { showToast } from '@/lib/stores/toast';
import { updateOfflineCopy } from '@/lib/sync/lists';
import { dropOptimisticUpdate } from '@/lib/sync/optimistic';
import type { Source } from '@/lib/sync/source';

/** The reader's answer to an event or a shift, with their latest tap already counted. */
export interface Rsvp<Of extends Participants> {
  places: Of;
  state: AttendanceState;
  /** From 1, or 0 when the reader is not waiting. */
  waitingPosition: number;
  isSending: boolean;
  accept: () => void;
  decline: () => void;
}

interface RsvpOptions {
  key: string;
  send: (wanted: boolean) => Promise<AttendanceState>;
  /** The list to cache after an accept, so that the date is there offline. */
  ownList: (user: User) => Source<EventPost>;
  /** What a screen reader says once the server has agreed. */
  spoken: { accepted: string; declined: string };
  /** What to ask before the answer is sent, if anything. */
  beforeAccept?: Question;
  beforeDecline?: Question;
}

export function useRsvp<Of extends Participants>(actual: Of, options: RsvpOptions): Rsvp<Of> {
  const { key, send, ownList, spoken, beforeAccept, beforeDecline } = options;
  const { t } = useTranslation();
  const { user } = useAccount();
  const [places, updateOptimistically] = useOptimisticValue(
    key,
    actual,
    (one, other) => stateOf(one, user.id) === stateOf(other, user.id),
  );
  const state = stateOf(places, user.id);
  const positionIn = ({ waitingIds }: Participants): number => waitingIds.indexOf(user.id) + 1;

  async function accept(): Promise<void> {
    if (beforeAccept && !(await confirm(beforeAccept))) return;
    const expected = answered(places, user.id, true);
    const worked = await updateOptimistically(expected, async () => {
      const given = await send(true);
      const isAsExpected = given === stateOf(expected, user.id);
      if (!isAsExpected) dropOptimisticUpdate(key);
      if (given === 'accepted') speak(spoken.accepted);
      else if (isAsExpected) speak(t('events.youWait', { position: positionIn(expected) }));
      else showToast(t('events.lastPlaceGone'));
    });
    if (!worked) return;
    updateOfflineCopy(ownList(user));
    askForNotifications();
  }

  async function decline(): Promise<void> {
    const losesTurn = state !== 'declined' && places.waitingIds.some((id) => id !== user.id);
    const question = {
      title: t('events.giveUpQuestion'),
      message: t('events.giveUpWarning'),
      confirmLabel: t('events.giveUp'),
    };
    if (beforeDecline && !(await confirm(beforeDecline))) return;
    if (losesTurn && !(await confirm(question))) return;
    if (await updateOptimistically(answered(places, user.id, false), () => send(false)))
      speak(spoken.declined);
  }

  const waitingPosition = positionIn(places);
  return { places, state, waitingPosition, isSending: places !== actual, accept, decline };
}
