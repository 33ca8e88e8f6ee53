import type { EventDetails } from '@/domain/events/event';
import { isUnderHelp, type EventPost } from '@/domain/events/eventPost';
import { posts } from '../core/collections';
import type { ChangeContext } from '../postBase/postArea';
import { updateAttendance } from './attendance';
import { notifyAttendees } from './notices';
import { watchOpenShifts } from './openShifts';
import { refreshSeriesCards } from './seriesCards';
import { notifyHelpers } from './shiftNotices';

/** Stores new details for an event that `tx` has read, with all that follows from them. */
export function changeEvent(post: EventPost, event: EventDetails, context: ChangeContext): void {
  context.tx.update(posts().doc(post.id), { event, inHelp: isUnderHelp(event, post, context.now) });
  followEventChange(post.event, { ...post, event }, context);
}

/** All that follows from a change to an event. It commits with the event. */
export function followEventChange(
  before: EventDetails,
  post: EventPost,
  context: ChangeContext,
): void {
  const { tx, now } = context;
  updateAttendance(tx, before, post);
  notifyAttendees(before, post, context);
  notifyHelpers(before, post, context);
  watchOpenShifts(tx, before, post, now);
  if (post.event.sequence !== before.sequence) refreshSeriesCards(tx, post);
}
