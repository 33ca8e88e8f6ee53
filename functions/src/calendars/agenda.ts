import { memberAudiences } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { CALENDAR_LIMITS } from '@/domain/calendars/calls';
import { agendaOf, titleOfEntry, type AgendaEntry } from '@/domain/events/agenda';
import { earliestEventEnd } from '@/domain/events/duties';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import type { AttendanceState } from '@/domain/participants';
import { posts } from '../core/collections';
import { transact } from '../core/transaction';
import { attendance } from '../events/attendance';
import type { CalendarEntry } from './writeCalendar';

async function readEvents(list: string, member: string, since: number): Promise<EventPost[]> {
  const { docs } = await posts()
    .where(list, 'array-contains', member)
    .where('event.endsAt', '>', since)
    .orderBy('event.endsAt')
    .orderBy('event.startsAt')
    .limit(CALENDAR_LIMITS.events)
    .get();
  return docs.map((doc) => doc.data()).filter(isEvent);
}

async function readAnswered(user: User, since: number): Promise<EventPost[]> {
  const lists = await Promise.all([
    readEvents('event.acceptedIds', user.id, since),
    readEvents('event.helperIds', user.id, earliestEventEnd(since)),
  ]);
  return lists.flat();
}

/** The events and shifts in which the person has a place. */
export async function readAccepted(user: User, since: number): Promise<CalendarEntry[]> {
  return agendaOf(user, await readAnswered(user, since))
    .filter(({ answer, endsAt }) => answer === 'accepted' && endsAt > since)
    .map(asCalendarEntry);
}

/** All of the person's dates but those that they declined. */
export async function readAgenda(user: User, since: number): Promise<CalendarEntry[]> {
  const [{ waitedFor, declinedIds }, ...lists] = await Promise.all([
    readOtherAnswers(user, since),
    readAnswered(user, since),
    ...memberAudiences(user).map((key) => readEvents('audiences', key, since)),
  ]);
  return agendaOf(user, [...waitedFor, ...lists.flat()], declinedIds)
    .filter(({ answer, endsAt }) => answer !== 'declined' && endsAt > since)
    .map(asCalendarEntry);
}

async function readOtherAnswers(
  user: User,
  since: number,
): Promise<{ waitedFor: EventPost[]; declinedIds: string[] }> {
  const { docs } = await attendance()
    .where('userId', '==', user.id)
    .where('state', 'in', ['waitlisted', 'declined'])
    .where('endsAt', '>', since)
    .get();
  const idsOf = (state: AttendanceState): string[] =>
    docs.filter((doc) => doc.data().state === state).map((doc) => doc.data().postId);
  const waitedFor = await transact((tx) =>
    tx.getAll(idsOf('waitlisted').map((id) => posts().doc(id))),
  );
  return { waitedFor: waitedFor.filter(isEvent), declinedIds: idsOf('declined') };
}

/** A shift is an entry of its own, which a calendar replaces when the shift or its event moves. */
function asCalendarEntry(entry: AgendaEntry): CalendarEntry {
  const { id, post, shift, answer, ...times } = entry;
  const sequence = post.event.sequence + (shift?.sequence ?? 0);
  return {
    ...post,
    id,
    title: titleOfEntry(entry),
    isTentative: answer === 'waitlisted',
    event: { ...post.event, ...times, sequence },
  };
}
