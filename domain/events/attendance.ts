import type { Byline } from '../accounts/user';
import type { AttendanceState } from './places';

/** `attendance/{postId}_{userId}`: one person's answer, under their name. */
export interface Attendance extends Byline {
  id: string;
  postId: string;
  userId: string;
  state: AttendanceState;
  /** The event's, so that an agenda need not read the answers to past events. */
  endsAt: number;
  /** When the person gave this answer. A promotion leaves it as it is. */
  updatedAt: number;
}
