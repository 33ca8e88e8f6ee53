import type { DocumentReference } from 'firebase-admin/firestore';

import type { Attendance } from '@/domain/events/attendance';

import { collection } from '../core/collections';

export const attendance = collection<Attendance>('attendance');

export function attendanceRef(postId: string, userId: string): DocumentReference<Attendance> {
  return attendance().doc(`${postId}_${userId}`);
}
