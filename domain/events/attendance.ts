import { audiencesWhenShown } from '../accounts/audiences';
import type { Byline } from '../byline';
import type { AttendanceState } from '../participants';
import { helps, sizeOf, type Answer, type OwnAnswer } from './answer';
import type { EventPost } from './eventPost';

/** What each answer repeats of its event, so that a person's answers can be sifted without it. */
export type EventStamp = Omit<OwnAnswer, keyof Answer>;

interface ShownAnswer extends Pick<Answer, 'shifts'> {
  /** Null for a helper who has not accepted the event itself. */
  state: AttendanceState | null;
  /** Whether they have one of its shifts, or wait for one. */
  helps: boolean;
  /** How many come on this answer. Who they are is not for every reader. */
  size: number;
}

/** `attendance/{postId}_{userId}`: one person's answer, under their name. */
export interface Attendance extends Byline, EventStamp, ShownAnswer {
  id: string;
  postId: string;
  userId: string;
  /** The groups whose members or team the event is for. */
  groupIds: string[];
  /** Only while the state is `declined`, which keeps the document from all but the organisers. */
  reason: string;
  /** When the person gave this answer. A promotion leaves it as it is. */
  updatedAt: number;
}

export function eventStamp(post: EventPost): EventStamp {
  const { startsAt, endsAt } = post.event;
  return { startsAt, endsAt, audiences: audiencesWhenShown(post) };
}

/** Every reader of the event reads a helper's answer, so that never says `declined`. */
export function shownAnswer(answer: Answer): ShownAnswer {
  const { state, shifts, party } = answer;
  const isHelper = helps(answer);
  const shownState = isHelper && state === 'declined' ? null : state;
  return { state: shownState, helps: isHelper, shifts, size: sizeOf(party) };
}

/** Those who have the shift, or those who wait for it in their turn. */
export function helpersIn(
  all: Attendance[],
  shiftId: string,
  state: AttendanceState,
): Attendance[] {
  const turnOf = ({ shifts }: Attendance): number => shifts[shiftId]?.position || all.length;
  return all
    .filter(({ shifts }) => shifts[shiftId]?.state === state)
    .sort((one, other) => turnOf(one) - turnOf(other));
}
