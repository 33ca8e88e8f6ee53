import { isOver, takesAnswers, type EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { everyoneConcerned, type Queues } from '@/domain/events/signUps';
import {
  isChange,
  timesOf,
  withOldValues,
  type DateNews,
} from '@/domain/notifications/kinds/dateNews';
import { promotedBetween } from '@/domain/participants';
import type { Transaction } from '../core/transaction';
import type { ChangeContext } from '../postBase/postArea';
import { announceToAgendas, announceToPeople, type DateKind } from './announceDates';

export interface EventState {
  event: EventDetails;
  queues: Queues;
}

/** An event with its people, and how they last knew it. */
export interface EventNews {
  post: EventPost;
  queues: Queues;
  before: EventState;
}

export function dateOf({ id, title }: EventPost, event: EventDetails): DateNews {
  return { postId: id, title, times: timesOf(event), place: event.place };
}

/** Tells everyone in whose agenda the event stands what has changed, and who has got a place. */
export function notifyAttendees(
  { post, queues, before }: EventNews,
  context: ChangeContext,
  { isRestored = false } = {},
): void {
  const { event } = post;
  if (isOver(event, context.now) || post.status === 'hidden') return;
  const notify = (kind: DateKind, date: DateNews): void =>
    announceToAgendas(kind, { post, date, userIds: everyoneConcerned(queues) }, context);
  const [known, current] = [dateOf(post, before.event), dateOf(post, event)];
  const changed = withOldValues(current, known);

  if (event.cancelled) {
    // Hiding withdrew what people had heard, so a restored event's cancellation is told again.
    if (!before.event.cancelled || isRestored) notify('eventCancelled', known);
  } else if (before.event.cancelled) notify('eventReinstated', changed);
  else if (isRestored) notify('eventRestored', changed);
  else if (isChange(changed)) notify('eventChanged', changed);

  const userIds = promotedBetween(before.queues, queues);
  announceToPeople('eventPlaceFree', { post, date: current, userIds }, context);
}

/** Tells a group's members, and the people named. */
export function notifyOfAddedDates(
  added: EventPost[],
  userIds: string[],
  context: ChangeContext,
): void {
  for (const post of added.filter(({ event }) => takesAnswers(event, context.now))) {
    announceToAgendas('eventAdded', { post, date: dateOf(post, post.event), userIds }, context);
  }
}

export function notifyOfDeletedEvent(
  tx: Transaction,
  post: EventPost,
  queues: Queues,
  now: number,
): void {
  if (post.status === 'hidden' || !takesAnswers(post.event, now)) return;
  // A group's event may be deleted by someone other than who wrote it.
  const actorId = post.authorGroupId ? null : post.authorUserId;
  const change = { post, date: dateOf(post, post.event), userIds: everyoneConcerned(queues) };
  announceToAgendas('eventCancelled', change, { tx, actorId, now });
}
