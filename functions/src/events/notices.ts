import { everyoneConcerned, isOver, takesAnswers, type EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { isChange, timesOf, withOldValues, type DateNews } from '@/domain/notifications/dateNews';
import { promotedBetween } from '@/domain/participants';
import type { Transaction } from '../core/transaction';
import type { ChangeContext } from '../postBase/postArea';
import { announceToAgendas, announceToPeople, type DateKind } from './announceDates';

export function dateOf({ id, title }: EventPost, event: EventDetails): DateNews {
  return { postId: id, title, times: timesOf(event), place: event.place };
}

/** Tells everyone in whose agenda the event stands what has changed, and who has got a place. */
export function notifyAttendees(
  before: EventDetails,
  post: EventPost,
  context: ChangeContext,
  { isRestored = false } = {},
): void {
  const { event } = post;
  if (isOver(event, context.now) || post.status === 'hidden') return;
  const notify = (kind: DateKind, date: DateNews): void =>
    announceToAgendas(kind, { post, date, userIds: everyoneConcerned(event) }, context);
  const [known, current] = [dateOf(post, before), dateOf(post, event)];
  const changed = withOldValues(current, known);

  if (event.cancelled) {
    // Hiding withdrew what people had heard, so a restored event's cancellation is told again.
    if (!before.cancelled || isRestored) notify('eventCancelled', known);
  } else if (before.cancelled) notify('eventReinstated', changed);
  else if (isRestored) notify('eventRestored', changed);
  else if (isChange(changed)) notify('eventChanged', changed);

  const userIds = promotedBetween(before, event);
  announceToPeople('eventPlaceFree', { post, date: current, userIds }, context);
}

/** Tells a group's members, and whoever comes to the `otherDates` of the same series. */
export function notifyOfAddedDates(
  added: EventPost[],
  otherDates: EventPost[],
  context: ChangeContext,
): void {
  const userIds = [...new Set(otherDates.flatMap(({ event }) => everyoneConcerned(event)))];
  for (const post of added.filter(({ event }) => takesAnswers(event, context.now))) {
    announceToAgendas('eventAdded', { post, date: dateOf(post, post.event), userIds }, context);
  }
}

export function notifyOfDeletedEvent(tx: Transaction, post: EventPost, now: number): void {
  if (post.status === 'hidden' || !takesAnswers(post.event, now)) return;
  // A group's event may be deleted by someone other than who wrote it.
  const actorId = post.authorGroupId ? null : post.authorUserId;
  const change = { post, date: dateOf(post, post.event), userIds: everyoneConcerned(post.event) };
  announceToAgendas('eventCancelled', change, { tx, actorId, now });
}
