import { everyoneConcerned, type EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { promotedBetween } from '@/domain/events/places';
import { isUnderHelp } from '@/domain/shifts/underHelp';

import { posts } from '../core/collections';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { reviewCards } from '../series/reviewCards';
import { watchOpenShifts } from '../shifts/leaveHelp';
import { tellHelpers } from '../shifts/notices';
import { attendanceRef } from './attendance';
import { eventNotice, newsOf, tellOnce } from './notices';

export interface Change {
  tx: Transaction;
  /** Null when the server acts by itself. */
  actorId: string | null;
  now: number;
}

/** Stores new details for an event that `tx` has read, with all that follows from them. */
export function changeEvent(post: EventPost, event: EventDetails, change: Change): void {
  change.tx.update(posts().doc(post.id), { event, inHelp: isUnderHelp(event, post, change.now) });
  followEventChange(post.event, { ...post, event }, change);
}

/** Brings the answers in step with the event, and tells those whom the change concerns. */
export function followEventChange(before: EventDetails, post: EventPost, change: Change): void {
  const { tx, actorId, now } = change;
  const { event } = post;
  const { endsAt } = event;
  const promoted = promotedBetween(before, event);
  promoted.forEach((id) => tx.update(attendanceRef(post.id, id), { state: 'accepted' }));
  if (endsAt !== before.endsAt) {
    everyoneConcerned(event).forEach((id) => tx.update(attendanceRef(post.id, id), { endsAt }));
  }

  // It has no actor: a person must hear of their place even if they have blocked who freed it.
  announce(tx, eventNotice(post, 'promoted', null), { userIds: promoted });
  const news = newsOf(before, event, now);
  if (news) tellOnce(tx, post, eventNotice(post, news, actorId));
  tellHelpers(tx, before, post, change);

  watchOpenShifts(tx, before, post, now);
  if (event.sequence !== before.sequence) reviewCards(tx, post);
}
