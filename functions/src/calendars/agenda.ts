import type { Query } from 'firebase-admin/firestore';
import { memberAudiences } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { FORMER_MEMBER } from '@/domain/byline';
import { CALENDAR_LIMITS } from '@/domain/calendars/calls';
import { agendaOf, titleOfEntry, type AgendaEntry } from '@/domain/events/agenda';
import { helps, ownEventAnswers } from '@/domain/events/answer';
import { isEvent } from '@/domain/events/eventPost';
import { earliestEventEnd } from '@/domain/events/shiftTimes';
import { isGoing } from '@/domain/participants';
import type { Post } from '@/domain/posts/post';
import { cachedPage } from '../core/cachedPage';
import { ownAnswers, posts } from '../core/collections';
import { datesScope } from '../core/pageCache';
import { transact } from '../core/transaction';
import type { CalendarEntry } from './writeCalendar';

async function readEvents(query: Query<Post>, since: number): Promise<Post[]> {
  const { docs } = await query
    .where('event.endsAt', '>', since)
    .orderBy('event.endsAt')
    .orderBy('event.startsAt')
    .limit(CALENDAR_LIMITS.events)
    .get();
  return docs.map((doc) => doc.data());
}

function readEventsFor(audience: string, since: number): Promise<Post[]> {
  return readEvents(posts().where('audiences', 'array-contains', audience), since);
}

/** One copy serves the calendars of all members. It names no author, and its counts may be old. */
async function readCachedEventsFor(audience: string, since: number, now: number): Promise<Post[]> {
  const text = await cachedPage(
    { scope: datesScope(audience), name: `${since}`, now },
    async () => {
      const events = await readEventsFor(audience, since);
      return { body: JSON.stringify(events.map((post) => ({ ...post, ...FORMER_MEMBER }))) };
    },
  );
  return JSON.parse(text) as Post[];
}

/** The person's dates that end after `since`, whatever they have answered. */
export async function readOwnDates(
  user: User,
  since: number,
  readShared = readEventsFor,
): Promise<AgendaEntry[]> {
  const [own, ...lists] = await Promise.all([
    ownAnswers().doc(user.id).get(),
    readEvents(
      posts().where('authorUserId', '==', user.id).where('authorGroupId', '==', null),
      since,
    ),
    ...memberAudiences(user).map((key) => readShared(key, since)),
  ]);
  const answers = ownEventAnswers.of(own.data());
  const listedIds = new Set(lists.flat().map(({ id }) => id));
  const furtherIds = Object.entries(answers)
    .filter(([id, { endsAt }]) => !listedIds.has(id) && endsAt > earliestEventEnd(since))
    .flatMap(([id, answer]) => (isGoing(answer.state) || helps(answer) ? id : []));
  const further = await transact((tx) => tx.getAll(furtherIds.map((id) => posts().doc(id))));
  const events = [...lists.flat(), ...further].filter(isEvent);
  return agendaOf(user, events, answers).filter(({ endsAt }) => endsAt > since);
}

/** The events and shifts in which the person has a place. */
export async function readAccepted(user: User, since: number): Promise<CalendarEntry[]> {
  const dates = await readOwnDates(user, since);
  return dates.filter(({ answer }) => answer === 'accepted').map(asCalendarEntry);
}

/** All of the person's dates but those that they declined. */
export async function readAgenda(user: User, since: number, now: number): Promise<CalendarEntry[]> {
  const dates = await readOwnDates(user, since, (key) => readCachedEventsFor(key, since, now));
  return dates.filter(({ answer }) => answer !== 'declined').map(asCalendarEntry);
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
