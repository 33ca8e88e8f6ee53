import { audiencesWhenShown, memberAudiences, sharesAudience } from '../accounts/audiences';
import { audiencesOfDependant } from '../accounts/dependants';
import type { User } from '../accounts/user';
import { dotted } from '../dotted';
import { isGoing, type AttendanceState } from '../participants';
import type { Shift } from '../shifts/shift';
import { overlaps } from '../time/days';
import { ALONE, NO_ANSWER, type Answer, type Party } from './answer';
import { expectsEveryone, type EventTimes } from './event';
import { byStart, type EventPost } from './eventPost';
import { timesOfShift } from './shiftTimes';

/** One of a person's dates: an event, or a shift at one. */
export interface AgendaEntry extends EventTimes {
  id: string;
  post: EventPost;
  shift?: Shift;
  answer: AttendanceState | 'unanswered';
}

/**
 * Which of these events and their shifts are the person's, the earliest first. My agenda, Month, the
 * subscription and the export all ask here. `answers` are the person's own, by post id.
 */
export function agendaOf(
  user: User,
  events: EventPost[],
  answers: Record<string, Answer>,
): AgendaEntry[] {
  return distinctEvents(events)
    .filter((post) => sharesAudience(user.audiences, post.audiences))
    .flatMap((post) => {
      const answer = answers[post.id] ?? NO_ANSWER;
      return [...entriesOfEvent(user, post, answer), ...entriesOfShifts(post, answer)];
    })
    .sort((one, other) => one.startsAt - other.startsAt);
}

/** Of two versions of one event, the later in the list counts. */
export function distinctEvents(events: EventPost[]): EventPost[] {
  return [...new Map(events.map((post) => [post.id, post])).values()].sort(byStart);
}

/** Whether the event is of one of the person's groups or teams. */
export function isAskedTo(user: User, post: EventPost): boolean {
  return sharesAudience(memberAudiences(user), post.audiences);
}

/** The person, and those of their dependants who are enrolled where the event takes place. */
export function expectedParty(user: User, post: EventPost): Party {
  const enrolled = (user.dependants ?? []).filter((dependant) =>
    sharesAudience(audiencesOfDependant(user, dependant), audiencesWhenShown(post)),
  );
  return { ...ALONE, dependantIds: enrolled.map(({ id }) => id) };
}

/** Who comes on the person's answer, or who would if they accepted. */
export function partyOf(user: User, post: EventPost, answer = NO_ANSWER): Party {
  return isGoing(answer.state) ? (answer.party ?? ALONE) : expectedParty(user, post);
}

/** Where everyone comes unless they decline, a member's silence is a yes. */
export function stateOf(user: User, post: EventPost, answer = NO_ANSWER): AttendanceState | null {
  return answer.state ?? (expectsEveryone(post.event) && isAskedTo(user, post) ? 'accepted' : null);
}

/** An event is the date of its author and of its group's members, whatever they answer. */
function entriesOfEvent(user: User, post: EventPost, answer: Answer): AgendaEntry[] {
  const { startsAt, endsAt, allDay } = post.event;
  const state = stateOf(user, post, answer);
  const isOwn = post.authorUserId === user.id && !post.authorGroupId;
  if (!isGoing(state) && !isOwn && !isAskedTo(user, post)) return [];
  return [{ id: post.id, post, startsAt, endsAt, allDay, answer: state ?? 'unanswered' }];
}

function entriesOfShifts(post: EventPost, { shifts }: Answer): AgendaEntry[] {
  return post.event.shifts.flatMap((shift) => {
    const answer = shifts[shift.id]?.state;
    const id = `${post.id}.${shift.id}`;
    return answer ? { ...timesOfShift(post.event, shift), id, post, shift, answer } : [];
  });
}

export function titleOfEntry({ post, shift }: Pick<AgendaEntry, 'post' | 'shift'>): string {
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
