import { memberAudiences, sharesAudience } from '../accounts/audiences';
import type { User } from '../accounts/user';
import { dotted } from '../dotted';
import { stateOf, type AttendanceState } from '../participants';
import type { Shift } from '../shifts/shift';
import { overlaps } from '../time/days';
import { timesOfShift } from './duties';
import type { EventTimes } from './event';
import { byStart, type EventPost } from './eventPost';

/** One of a person's dates: an event, or a shift at one. */
export interface AgendaEntry extends EventTimes {
  id: string;
  post: EventPost;
  shift?: Shift;
  answer: AttendanceState | 'unanswered';
}

/**
 * Which of these events and their shifts are the person's, the earliest first. My agenda, Month, the
 * subscription and the export all ask here. An event does not say who declined it, hence the ids.
 */
export function agendaOf(
  user: User,
  events: EventPost[],
  declinedIds: string[] = [],
): AgendaEntry[] {
  return distinctEvents(events)
    .filter((post) => sharesAudience(user.audiences, post.audiences))
    .flatMap((post) => [...entriesOfEvent(user, post, declinedIds), ...entriesOfShifts(user, post)])
    .sort((one, other) => one.startsAt - other.startsAt);
}

/** Of two versions of one event, the later in the list counts. */
export function distinctEvents(events: EventPost[]): EventPost[] {
  return [...new Map(events.map((post) => [post.id, post])).values()].sort(byStart);
}

/** A group's event is its members' date, whatever they answer. */
function entriesOfEvent(user: User, post: EventPost, declinedIds: string[]): AgendaEntry[] {
  const { id, event } = post;
  const entry = { id, post, startsAt: event.startsAt, endsAt: event.endsAt, allDay: event.allDay };
  const answer = stateOf(event, user.id);
  if (answer !== 'declined') return [{ ...entry, answer }];
  if (!sharesAudience(memberAudiences(user), post.audiences)) return [];
  return [{ ...entry, answer: declinedIds.includes(id) ? 'declined' : 'unanswered' }];
}

function entriesOfShifts(user: User, post: EventPost): AgendaEntry[] {
  return post.event.shifts
    .map((shift) => ({
      ...timesOfShift(post.event, shift),
      id: `${post.id}.${shift.id}`,
      post,
      shift,
      answer: stateOf(shift, user.id),
    }))
    .filter(({ answer }) => answer !== 'declined');
}

export function titleOfEntry({ post, shift }: AgendaEntry): string {
  return dotted(shift?.label, post.title);
}

/** Another of the person's shifts at the same time. A thing to bring takes none. */
export function clashingShift(
  agenda: AgendaEntry[],
  post: EventPost,
  shift: Shift,
): AgendaEntry | undefined {
  if (!shift.hours) return undefined;
  const times = timesOfShift(post.event, shift);
  return agenda.find(
    (entry) =>
      entry.shift?.hours &&
      !entry.post.event.cancelled &&
      overlaps(entry, times) &&
      (entry.post.id !== post.id || entry.shift.id !== shift.id),
  );
}
