import type { EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { isUnderHelp } from '@/domain/shifts/underHelp';

import { posts } from '../core/collections';
import { reviewCards } from '../series/reviewCards';
import { watchOpenShifts } from '../shifts/leaveHelp';
import { tellHelpers } from '../shifts/notices';
import { updateAttendance } from './attendance';
import type { Cause } from './cause';
import { tellAttendees } from './notices';

/** Stores new details for an event that `tx` has read, with all that follows from them. */
export function changeEvent(post: EventPost, event: EventDetails, cause: Cause): void {
  cause.tx.update(posts().doc(post.id), { event, inHelp: isUnderHelp(event, post, cause.now) });
  followEventChange(post.event, { ...post, event }, cause);
}

/** All that follows from a change to an event. It commits with the event. */
export function followEventChange(before: EventDetails, post: EventPost, cause: Cause): void {
  const { tx, now } = cause;
  updateAttendance(tx, before, post);
  tellAttendees(before, post, cause);
  tellHelpers(before, post, cause);
  watchOpenShifts(tx, before, post, now);
  if (post.event.sequence !== before.sequence) reviewCards(tx, post);
}
