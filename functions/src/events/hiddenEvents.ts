/** Nobody hears of changes to a hidden event. They hear that it is hidden, and the rest on its return. */
import { FieldValue } from 'firebase-admin/firestore';
import { takesAnswers } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { everyoneConcerned } from '@/domain/events/signUps';
import { posts, signUps } from '../core/collections';
import type { ChangeContext } from '../postBase/postArea';
import { announceToAgendas } from './announceDates';
import { withSignUps } from './attendance';
import { dateOf, notifyAttendees, notifyOfAddedDates } from './notices';
import { notifyHelpers } from './shiftNotices';

export function notifyOfHiddenEvent(post: EventPost, context: ChangeContext): void {
  const { tx, now } = context;
  tx.update(posts().doc(post.id), { eventWhenHidden: post.event });
  withSignUps(tx, post.id, ({ acceptedIds, waitingIds, shifts }) => {
    const whenHidden = { acceptedIds, waitingIds, shifts };
    const userIds = everyoneConcerned(whenHidden);
    if (userIds.length > 0) tx.update(signUps().doc(post.id), { whenHidden });
    if (!takesAnswers(post.event, now)) return;
    // Its words may be what it was hidden for, so only its time says which event it is.
    const date = { ...dateOf(post, post.event), title: '', place: '' };
    // Its author hears from the moderators.
    const byAuthor = { ...context, actorId: post.authorUserId };
    announceToAgendas('eventHidden', { post, date, userIds }, byAuthor);
  });
}

export function notifyOfRestoredEvent(post: EventPost, context: ChangeContext): void {
  const { tx } = context;
  const event = post.eventWhenHidden;
  const byAuthor = { ...context, actorId: post.authorUserId };
  // It was held back from the start. Unless it is imported, it is now announced as a new post.
  if (!event) return notifyOfAddedDates(post.origin ? [post] : [], [], byAuthor);
  tx.update(posts().doc(post.id), { eventWhenHidden: FieldValue.delete() });
  withSignUps(tx, post.id, ({ whenHidden, ...queues }) => {
    if (whenHidden) tx.update(signUps().doc(post.id), { whenHidden: null });
    const news = { post, queues, before: { event, queues: whenHidden ?? queues } };
    notifyAttendees(news, byAuthor, { isRestored: true });
    notifyHelpers(news, byAuthor);
  });
}
