import { isOver, isRescheduled, takesAnswers, type EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import type { Translated } from '@/domain/language';
import type { Notice } from '@/domain/notifications/notification';
import { promotedBetween } from '@/domain/participants';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { aboutPost } from '../postBase/notices';
import type { ChangeContext } from '../postBase/postArea';
import { notifyOfChange } from './notifyOnce';

const HEADLINES = {
  promoted: {
    en: 'A place is free: you are going',
    de: 'Ein Platz ist frei: Sie sind dabei',
    fr: 'Une place s’est libérée\u00a0: vous participez',
    it: 'Si è liberato un posto: ora partecipa',
  },
  rescheduled: {
    en: 'An event has a new time',
    de: 'Ein Anlass wurde verschoben',
    fr: 'Un événement change d’horaire',
    it: 'Un evento ha un nuovo orario',
  },
  relocated: {
    en: 'An event has a new place',
    de: 'Ein Anlass hat einen neuen Ort',
    fr: 'Un événement change de lieu',
    it: 'Un evento ha un nuovo luogo',
  },
  cancelled: {
    en: 'An event was cancelled',
    de: 'Ein Anlass wurde abgesagt',
    fr: 'Un événement a été annulé',
    it: 'Un evento è stato annullato',
  },
  reinstated: {
    en: 'An event takes place after all',
    de: 'Ein Anlass findet doch statt',
    fr: 'Un événement a finalement lieu',
    it: 'Un evento si terrà comunque',
  },
} satisfies Record<string, Translated>;

type News = keyof typeof HEADLINES;

export function notifyAttendees(
  before: EventDetails,
  post: EventPost,
  context: ChangeContext,
): void {
  const { tx, actorId, now } = context;
  const userIds = promotedBetween(before, post.event);
  // It has no actor: a person must hear of their place even if they have blocked who freed it.
  announce(tx, eventNotice(post, 'promoted', null), { userIds });
  const news = newsOf(before, post.event, now);
  if (news && post.status !== 'hidden') notifyOfChange(tx, post, eventNotice(post, news, actorId));
}

function eventNotice(post: EventPost, news: News, actorId: string | null): Notice {
  return { ...aboutPost(post), category: 'events', headline: HEADLINES[news], actorId };
}

/** What those attending or waiting must hear of a change, if anything. */
function newsOf(before: EventDetails, after: EventDetails, now: number): News | null {
  if (isOver(after, now)) return null;
  if (after.cancelled) return before.cancelled ? null : 'cancelled';
  if (before.cancelled) return 'reinstated';
  if (isRescheduled(before, after)) return 'rescheduled';
  return before.place === after.place ? null : 'relocated';
}

/** The post will be gone on delivery, so this notice stands without it. */
export function notifyOfDeletedEvent(tx: Transaction, post: EventPost, now: number): void {
  if (post.status === 'hidden' || !takesAnswers(post.event, now)) return;
  // A group's event may be deleted by someone other than who wrote it.
  const actorId = post.authorGroupId ? null : post.authorUserId;
  const notice = { ...eventNotice(post, 'cancelled', actorId), link: '/events' };
  notifyOfChange(tx, post, { ...notice, postId: null });
}

/** Nobody hears of a hidden event, and hiding it withdrew what they had heard before. */
export function notifyOfRestoredEvent(tx: Transaction, post: EventPost, now: number): void {
  if (!post.event.cancelled || isOver(post.event, now)) return;
  notifyOfChange(tx, post, eventNotice(post, 'cancelled', null));
}
