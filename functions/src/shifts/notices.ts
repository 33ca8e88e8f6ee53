import type { EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { everyoneIn, promotedBetween } from '@/domain/events/places';
import type { Translated } from '@/domain/language';
import type { Notice } from '@/domain/notifications/notification';
import { takesHelpers } from '@/domain/shifts/shift';

import type { Cause } from '../events/cause';
import { tellOnce } from '../events/notices';
import { aboutPost } from '../posts/notices';

const HEADLINES = {
  promoted: {
    en: 'A place is free: you are helping',
    de: 'Ein Platz ist frei: Sie helfen mit',
    fr: 'Une place s’est libérée\u00a0: on compte sur vous',
    it: 'Si è liberato un posto: contiamo su di lei',
  },
  moved: {
    en: 'Your shift has a new time',
    de: 'Ihre Schicht wurde verschoben',
    fr: 'Votre créneau change d’horaire',
    it: 'Il suo turno ha un nuovo orario',
  },
  removed: {
    en: 'This help is no longer needed',
    de: 'Diese Hilfe wird nicht mehr gebraucht',
    fr: 'Cette aide n’est plus nécessaire',
    it: 'Questo aiuto non serve più',
  },
} satisfies Record<string, Translated>;

/** What concerns single shifts. Helpers hear of changes to the whole event with everyone else. */
export function tellHelpers(
  before: EventDetails,
  post: EventPost,
  { tx, actorId, now }: Cause,
): void {
  for (const earlier of before.shifts) {
    const shift = post.event.shifts.find(({ id }) => id === earlier.id);
    if (!takesHelpers(post.event, shift ?? earlier, now)) continue;

    const notice = (news: keyof typeof HEADLINES): Notice => ({
      ...aboutPost(post),
      category: 'events',
      headline: HEADLINES[news],
      detail: `${(shift ?? earlier).label} · ${post.title}`,
      actorId: news === 'promoted' ? null : actorId,
    });
    if (shift) tellOnce(tx, post, notice('promoted'), promotedBetween(earlier, shift));
    if (shift?.sequence !== earlier.sequence) {
      tellOnce(tx, post, notice(shift ? 'moved' : 'removed'), everyoneIn(earlier));
    }
  }
}
