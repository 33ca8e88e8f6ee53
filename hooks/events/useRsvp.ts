import { useTranslation } from 'react-i18next';
import { ALONE, sizeOf, type Party } from '@/domain/events/answer';
import type { EventPost } from '@/domain/events/eventPost';
import {
  expectedBooking,
  isGoing,
  type AttendanceState,
  type Booking,
  type Places,
  type Spot,
} from '@/domain/participants';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { speak } from '@/lib/device/speech';
import { waitingText } from '@/lib/i18n/answers';
import { askForNotifications } from '@/lib/push';
import { confirm, type Question } from '@/lib/stores/dialog';
import { showToast } from '@/lib/stores/toast';
import { updateOfflineCopy } from '@/lib/sync/lists';
import { dropOptimisticUpdate } from '@/lib/sync/optimistic';
import type { Source } from '@/lib/sync/source';

/** The reader's answer to an event or a shift, with their latest tap already counted. */
export interface Rsvp<Of extends Places> {
  places: Of;
  state: AttendanceState;
  /** Tells someone who declined from someone who has not answered. */
  hasDeclined: boolean;
  /** From 1. It is 0 for a reader who is not waiting, or is far down the list. */
  waitingPosition: number;
  isSending: boolean;
  party: Party;
  accept: (party: Party) => Promise<void>;
  decline: () => void;
}

interface RsvpOptions {
  key: string;
  /** Null is a decline. */
  send: (party: Party | null) => Promise<AttendanceState>;
  /** The list to cache after an accept, so that the date is there offline. */
  ownList: () => Source<EventPost>;
  /** What a screen reader says once the server has agreed. */
  spoken: { accepted: string; declined: string };
  /** What to ask before the answer is sent, if anything. */
  beforeAccept?: Question;
  beforeDecline?: Question;
}

export function useRsvp<Of extends Places>(
  places: Of,
  { state, position, party = ALONE }: Spot & { party?: Party },
  options: RsvpOptions,
): Rsvp<Of> {
  const { key, send, ownList, spoken, beforeAccept, beforeDecline } = options;
  const { t } = useTranslation();
  const actual: Booking<Of> & { party: Party } = {
    places,
    state,
    position,
    party,
    size: isGoing(state) ? sizeOf(party) : 0,
  };
  const [shown, updateOptimistically] = useOptimisticValue(
    key,
    actual,
    (one, other) => one.state === other.state && one.size === other.size,
  );

  async function accept(wanted: Party): Promise<void> {
    if (beforeAccept && !(await confirm(beforeAccept))) return;
    const expected = { ...expectedBooking(shown, sizeOf(wanted)), party: wanted };
    const worked = await updateOptimistically(expected, async () => {
      const given = await send(wanted);
      if (given !== expected.state) dropOptimisticUpdate(key);
      if (given === 'accepted') speak(spoken.accepted);
      else if (given === expected.state) speak(waitingText(expected.position));
      else showToast(t('events.lastPlaceGone'));
    });
    if (!worked) return;
    updateOfflineCopy(ownList());
    askForNotifications();
  }

  async function decline(): Promise<void> {
    const othersWaiting = shown.places.waitingCount - Number(shown.state === 'waitlisted');
    const question = {
      title: t('events.giveUpQuestion'),
      message: t('events.giveUpWarning'),
      confirmLabel: t('events.giveUp'),
    };
    if (beforeDecline && !(await confirm(beforeDecline))) return;
    if (isGoing(shown.state) && othersWaiting > 0 && !(await confirm(question))) return;
    const expected = { ...expectedBooking(shown, 0), party: ALONE };
    if (await updateOptimistically(expected, () => send(null))) speak(spoken.declined);
  }

  return {
    places: shown.places,
    state: shown.state ?? 'declined',
    hasDeclined: shown.state === 'declined',
    waitingPosition: shown.position,
    isSending: shown !== actual,
    party: shown.party,
    accept,
    decline,
  };
}
