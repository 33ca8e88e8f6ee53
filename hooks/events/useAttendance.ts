import { useTranslation } from 'react-i18next';
import { partyOf, stateOf } from '@/domain/events/agenda';
import {
  ALONE,
  mayBringOthers,
  NO_ANSWER,
  ownEventAnswers,
  type Party,
} from '@/domain/events/answer';
import { isPastAnswerBy, type EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import type { AttendanceState } from '@/domain/participants';
import { mayManage } from '@/domain/postBase/basePost';
import { takesHelpers } from '@/domain/shifts/shift';
import { useAccount } from '@/hooks/account/useAccount';
import { useOwnAnswers } from '@/hooks/posts/useOwnAnswers';
import { useNow } from '@/hooks/ui/useNow';
import { agendaSource, answerEvent } from '@/lib/api/events';
import { takeShift } from '@/lib/api/shifts';
import { askWhoIsComing } from '@/lib/stores/partyQuestion';
import { useRsvp, type Rsvp } from './useRsvp';

export interface Attending extends Omit<Rsvp<EventDetails>, 'places' | 'accept'> {
  event: EventDetails;
  /** Asks who is coming, if the reader can bring anyone. */
  accept: () => void;
  acceptFor: (party: Party) => void;
  /** After "Answer by", only an organiser still accepts. */
  isTooLate: boolean;
  now: number;
}

/** The props of a part that shows the reader's answer to an event. */
export interface AnswerProps {
  post: EventPost;
  of: Attending;
}

export function useAttendance(post: EventPost): Attending {
  const { t } = useTranslation();
  const { user } = useAccount();
  const now = useNow(post.event.endsAt);
  const answer = useOwnAnswers((own) => ownEventAnswers.of(own)[post.id] ?? NO_ANSWER);
  const ownShifts = post.event.shifts.filter(
    (shift) => answer.shifts[shift.id] && takesHelpers(post.event, shift, now),
  );

  async function send(party: Party | null): Promise<AttendanceState> {
    if (!party) for (const { id } of ownShifts) await takeShift(post.id, id, false);
    return answerEvent({ ...party, postId: post.id, going: party !== null });
  }

  const spot = {
    ...answer,
    state: stateOf(user, post, answer),
    party: partyOf(user, post, answer),
  };
  const { places: event, ...rsvp } = useRsvp(post.event, spot, {
    key: `answer/${post.id}`,
    send,
    ownList: () => agendaSource(user, now),
    spoken: { accepted: t('events.youAreGoing'), declined: t('events.youAreNotGoing') },
    ...(ownShifts.length > 0 && {
      beforeDecline: {
        title: t('shifts.decline.question'),
        message: t('shifts.decline.warning', {
          shifts: ownShifts.map(({ label }) => label).join(', '),
        }),
        confirmLabel: t('shifts.decline.confirm'),
      },
    }),
  });
  return {
    ...rsvp,
    event,
    now,
    accept: () => (mayBringOthers(user, event) ? askWhoIsComing(post) : rsvp.accept(ALONE)),
    acceptFor: rsvp.accept,
    isTooLate: isPastAnswerBy(event, now) && !mayManage(user, post),
  };
}
