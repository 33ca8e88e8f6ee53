import type { DocumentReference } from 'firebase-admin/firestore';
import type { Attendance } from '@/domain/events/attendance';
import { everyoneConcerned, type EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { promotedBetween } from '@/domain/participants';
import { collection } from '../core/collections';
import type { Transaction } from '../core/transaction';

export const attendance = collection<Attendance>('attendance');

export function attendanceRef(postId: string, userId: string): DocumentReference<Attendance> {
  return attendance().doc(`${postId}_${userId}`);
}

/** The event's own lists decide who has a place. The answers repeat that, and the event's end. */
export function updateAttendance(tx: Transaction, before: EventDetails, post: EventPost): void {
  const { event } = post;
  const refOf = (userId: string): DocumentReference<Attendance> => attendanceRef(post.id, userId);
  promotedBetween(before, event).forEach((id) => tx.update(refOf(id), { state: 'accepted' }));
  if (event.endsAt !== before.endsAt) {
    everyoneConcerned(event).forEach((id) => tx.update(refOf(id), { endsAt: event.endsAt }));
  }
}
