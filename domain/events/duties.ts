import { SHIFT_LIMITS } from '../shifts/calls';
import { periodOfShift, shiftsHeldBy, type Shift } from '../shifts/shift';
import { dayOf } from '../time/days';
import type { EventTimes } from './event';
import type { EventPost } from './eventPost';

/** A shift that a person holds, with its times worked out. */
export interface Duty extends EventTimes {
  id: string;
  post: EventPost;
  shift: Shift;
}

export function timesOfShift(event: EventTimes, shift: Shift): EventTimes {
  return { ...periodOfShift(event, shift), allDay: event.allDay && !shift.hours };
}

/** Events that ended before this have no shift that lasts beyond `since`. */
export function earliestEventEnd(since: number): number {
  return dayOf(since, -SHIFT_LIMITS.daysAround - 1);
}

/** The person's shifts in these events that end after `since`, the next first. */
export function dutiesIn(events: EventPost[], userId: string, since: number): Duty[] {
  const duties = events.flatMap((post) =>
    shiftsHeldBy(post.event, userId).map((shift) => ({
      ...timesOfShift(post.event, shift),
      id: `${post.id}.${shift.id}`,
      post,
      shift,
    })),
  );
  return duties
    .filter(({ endsAt }) => endsAt > since)
    .sort((one, other) => one.startsAt - other.startsAt);
}
