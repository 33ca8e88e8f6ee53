import { useTranslation } from 'react-i18next';
import type { EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { useNow } from '@/hooks/ui/useNow';
import { agendaSource, answerEvent } from '@/lib/api/events';
import { useRsvp, type Rsvp } from './useRsvp';

export interface Attending extends Omit<Rsvp<EventDetails>, 'places'> {
  event: EventDetails;
  now: number;
}

export function useAttendance(post: EventPost): Attending {
  const { t } = useTranslation();
  const now = useNow(post.event.endsAt);
  const { places: event, ...place } = useRsvp(post.event, {
    key: `answer/${post.id}`,
    send: (going) => answerEvent(post.id, going),
    ownList: (user) => agendaSource(user, now),
    spoken: { accepted: t('events.youAreGoing'), declined: t('events.youAreNotGoing') },
  });
  return { ...place, event, now };
}
