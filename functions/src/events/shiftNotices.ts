import { dotted } from '@/domain/dotted';
import { timesOfShift } from '@/domain/events/duties';
import type { EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import type { Translated } from '@/domain/language';
import type { Notice } from '@/domain/notifications/notification';
import { everyoneIn, promotedBetween } from '@/domain/participants';
import { takesHelpers, type Shift } from '@/domain/shifts/shift';
import { announce } from '../notifications/announce';
import { aboutPost } from '../postBase/notices';
import type { ChangeContext } from '../postBase/postArea';
import { responsibleFor } from '../postBase/responsible';
import { notifyOnce } from './notifyOnce';
import { whenOf } from './when';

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
  withdrawn: {
    en: 'Someone has withdrawn: a helper is missing',
    de: 'Jemand hat sich ausgetragen: Es fehlt eine Person',
    fr: 'Quelqu’un s’est retiré\u00a0: il manque une personne',
    it: 'Qualcuno si è ritirato: manca una persona',
  },
} satisfies Record<string, Translated>;

/** What concerns single shifts. Helpers hear of changes to the whole event with everyone else. */
export function notifyHelpers(
  before: EventDetails,
  post: EventPost,
  { tx, actorId, now }: ChangeContext,
): void {
  for (const earlier of before.shifts) {
    const shift = post.event.shifts.find(({ id }) => id === earlier.id);
    if (!takesHelpers(post.event, shift ?? earlier, now)) continue;

    const promotedIds = shift ? promotedBetween(earlier, shift) : [];
    if (shift && promotedIds.length > 0) {
      notifyOnce(tx, post, shiftNotice(post, shift, 'promoted', null), promotedIds);
    }
    if (shift?.sequence !== earlier.sequence) {
      const notice = shiftNotice(post, shift ?? earlier, shift ? 'moved' : 'removed', actorId);
      notifyOnce(tx, post, notice, everyoneIn(earlier));
    }
  }
}

export async function notifyOrganiserOfGap(
  post: EventPost,
  shift: Shift,
  { tx, actorId }: ChangeContext,
): Promise<void> {
  const organiserId = await responsibleFor(tx, post);
  if (!organiserId) return;
  announce(tx, shiftNotice(post, shift, 'withdrawn', actorId), { userIds: [organiserId] });
}

function shiftNotice(
  post: EventPost,
  shift: Shift,
  news: keyof typeof HEADLINES,
  actorId: string | null,
): Notice {
  return {
    ...aboutPost(post),
    category: 'events',
    headline: HEADLINES[news],
    detail: dotted(shift.label, post.title),
    when: whenOf(timesOfShift(post.event, shift)),
    actorId,
  };
}
