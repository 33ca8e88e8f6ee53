import type { Byline } from '../byline';
import type { AttendanceState } from '../participants';

/** `attendance/{postId}_{userId}`: one person's answer, under their name. */
export interface Attendance extends Byline {
  id: string;
  postId: string;
  userId: string;
  /** Null for a helper who has not accepted the event itself. */
  state: AttendanceState | null;
  /** Whether they have one of its shifts, or wait for one. */
  helps: boolean;
  /** The event's, so that an agenda need not read the answers to past events. */
  endsAt: number;
  /** When the person gave this answer. A promotion leaves it as it is. */
  updatedAt: number;
}

/** Every reader of the event reads a helper's answer, so that never says `declined`. */
export function storedAnswer(
  state: AttendanceState | null,
  helps: boolean,
): Pick<Attendance, 'state' | 'helps'> {
  return { state: helps && state === 'declined' ? null : state, helps };
}
