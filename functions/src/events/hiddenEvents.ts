/** Nobody hears of changes to a hidden event. They hear that it is hidden, and the rest on its return. */
import { FieldValue } from 'firebase-admin/firestore';
import { everyoneConcerned, takesAnswers } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { without } from '@/domain/participants';
import { rosterOf } from '@/domain/shifts/shift';
import { posts } from '../core/collections';
import type { Transaction } from '../core/transaction';
import type { ChangeContext } from '../postBase/postArea';
import { announceToAgendas } from './announceDates';
import { dateOf, notifyAttendees, notifyOfAddedDates } from './notices';
import { notifyHelpers } from './shiftNotices';

export function notifyOfHiddenEvent(post: EventPost, context: ChangeContext): void {
  context.tx.update(posts().doc(post.id), { eventWhenHidden: post.event });
  if (!takesAnswers(post.event, context.now)) return;
  // Its words may be what it was hidden for, so only its time says which event it is.
  const date = { ...dateOf(post, post.event), title: '', place: '' };
  const change = { post, date, userIds: everyoneConcerned(post.event) };
  // Its author hears from the moderators.
  announceToAgendas('eventHidden', change, { ...context, actorId: post.authorUserId });
}

export function notifyOfRestoredEvent(post: EventPost, context: ChangeContext): void {
  const before = post.eventWhenHidden;
  const byAuthor = { ...context, actorId: post.authorUserId };
  // It was held back from the start. Unless it is imported, it is now announced as a new post.
  if (!before) return notifyOfAddedDates(post.origin ? [post] : [], [], byAuthor);
  context.tx.update(posts().doc(post.id), { eventWhenHidden: FieldValue.delete() });
  notifyAttendees(before, post, byAuthor, { isRestored: true });
  notifyHelpers(before, post, byAuthor);
}

/** Takes people who have lost the event out of its copy too, so that a deleted account leaves no trace. */
export function forgetInHiddenEvent(tx: Transaction, post: EventPost, userIds: string[]): void {
  const copy = post.eventWhenHidden;
  if (!copy) return;
  const roster = rosterOf(copy.shifts.map((shift) => without(shift, userIds)));
  tx.update(posts().doc(post.id), { eventWhenHidden: { ...without(copy, userIds), ...roster } });
}
