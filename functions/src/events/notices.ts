import { isOver, isRescheduled, takesAnswers, type EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { promotedBetween } from '@/domain/participants';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { aboutPost } from '../postBase/notices';
import type { ChangeContext } from '../postBase/postArea';
import { notifyOfChange, type News } from './notifyOnce';

export function notifyAttendees(
  before: EventDetails,
  post: EventPost,
  context: ChangeContext,
): void {
  const { tx, actorId, now } = context;
  const userIds = promotedBetween(before, post.event);
  // It has no actor: a person must hear of their place even if they have blocked who freed it.
  announce(
    tx,
    { ...aboutPost(post), kind: 'eventPlaceFree', params: {}, category: 'events', actorId: null },
    { userIds },
  );
  const news = newsOf(before, post.event, now);
  if (news && post.status !== 'hidden') notifyOfChange(tx, post, news, actorId);
}

/** What those attending or waiting must hear of a change, if anything. */
function newsOf(before: EventDetails, after: EventDetails, now: number): News | null {
  if (isOver(after, now)) return null;
  if (after.cancelled) return before.cancelled ? null : 'eventCancelled';
  if (before.cancelled) return 'eventReinstated';
  if (isRescheduled(before, after)) return 'eventRescheduled';
  return before.place === after.place ? null : 'eventRelocated';
}

/** The post will be gone on delivery, so this notice stands without it. */
export function notifyOfDeletedEvent(tx: Transaction, post: EventPost, now: number): void {
  if (post.status === 'hidden' || !takesAnswers(post.event, now)) return;
  // A group's event may be deleted by someone other than who wrote it.
  const actorId = post.authorGroupId ? null : post.authorUserId;
  notifyOfChange(tx, post, 'eventDeleted', actorId);
}

/** Nobody hears of a hidden event, and hiding it withdrew what they had heard before. */
export function notifyOfRestoredEvent(tx: Transaction, post: EventPost, now: number): void {
  if (!post.event.cancelled || isOver(post.event, now)) return;
  notifyOfChange(tx, post, 'eventCancelled', null);
}
