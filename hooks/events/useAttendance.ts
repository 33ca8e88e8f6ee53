import { useTranslation } from 'react-i18next';
import type { EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { stateOf, type AttendanceState } from '@/domain/participants';
import { takesHelpers } from '@/domain/shifts/shift';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { agendaSource, answerEvent, ownDeclinesSource } from '@/lib/api/events';
import { takeShift } from '@/lib/api/shifts';
import { holdListLast } from '@/lib/sync/lists';
import { useRsvp, type Rsvp } from './useRsvp';

export interface Attending extends Omit<Rsvp<EventDetails>, 'places'> {
  event: EventDetails;
  /** Tells someone who declined from someone who has not answered. */
  hasDeclined: boolean;
  now: number;
}

export function useAttendance(post: EventPost): Attending {
  const { t } = useTranslation();
  const { user } = useAccount();
  const now = useNow(post.event.endsAt);
  const declines = useLiveList(ownDeclinesSource(user.id, now), holdListLast).rows;
  const ownShifts = post.event.shifts.filter(
    (shift) => stateOf(shift, user.id) !== 'declined' && takesHelpers(post.event, shift, now),
  );

  async function send(going: boolean): Promise<AttendanceState> {
    if (!going) for (const { id } of ownShifts) await takeShift(post.id, id, false);
    return answerEvent(post.id, going);
  }

  const { places: event, ...rsvp } = useRsvp(post.event, {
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
  const hasAnswered = rsvp.isSending || declines.some(({ postId }) => postId === post.id);
  return { ...rsvp, event, hasDeclined: rsvp.state === 'declined' && hasAnswered, now };
}
