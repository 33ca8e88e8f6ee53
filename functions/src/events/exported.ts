/** What a data export shows of a person's answers to events. */
import type { DocumentData } from 'firebase-admin/firestore';
import type { Attendance } from '@/domain/events/attendance';
import { isEvent } from '@/domain/events/eventPost';
import { answersIn, NO_SIGN_UPS } from '@/domain/events/signUps';
import { posts, signUps } from '../core/collections';

export async function exportedShifts(stored: DocumentData): Promise<unknown> {
  const { postId, helps, shifts } = stored as Attendance;
  const post = helps ? (await posts().doc(postId).get()).data() : undefined;
  if (!isEvent(post)) return undefined;
  const own = post.event.shifts.filter(({ id }) => shifts[id]);
  return { postId, shifts: own.map(({ id, label }) => ({ label, state: shifts[id]?.state })) };
}

export async function exportedAnswer(stored: DocumentData): Promise<unknown> {
  const { postId, userId } = stored as Attendance;
  const all = (await signUps().doc(postId).get()).data() ?? NO_SIGN_UPS;
  const { state = null, party = null } = answersIn(all).get(userId) ?? {};
  return { postId, state, party, present: all.present[userId] ?? null };
}
