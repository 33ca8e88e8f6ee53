import { dequal } from 'dequal';
import type { ListedDate, Outcome } from '@/domain/calendarImport/calls';
import { EVENT_LIMITS } from '@/domain/events/event';
import type { EventPost, ImportedPost } from '@/domain/events/eventPost';
import type { Origin, Readers } from '@/domain/events/origin';
import { dayOf } from '@/domain/time/days';
import type { AgendaFile, FileDate } from './fileDates';
import { withMoves } from './moves';
import { calendarsIn, pairUp, sourceOfPost, unpaired } from './pairing';
import { keyOf } from './reader/identity';

export interface Target {
  groupId: string;
  calendarId: string;
  readers: Readers;
}

/** What is to become of one post. */
export interface Step {
  outcome: Outcome;
  postId: string;
  date: ListedDate & Pick<FileDate, 'description' | 'place'>;
  origin: Origin;
}

/** The steps that bring one calendar's dates in line with its file. No other event is touched. */
export function planImport(
  file: AgendaFile,
  agenda: EventPost[],
  target: Target,
  now: number,
): Step[] {
  const stored = calendarsIn(agenda).get(target.calendarId) ?? [];
  const same = pairUp(file.dates, stored);
  // A date that was postponed by hand is not missing just because the file has it in the past.
  const lost = unpaired(stored, same).filter(
    (post) => post.origin.endsAt > now && !mayBeUnreadable(post, file),
  );
  const pairs = withMoves(same, file, lost);
  const fresh = file.dates.filter((date) => !pairs.has(date) && !date.cancelled);
  const missing = unpaired(lost, pairs);
  return [
    ...additions(fresh, agenda, target),
    ...[...pairs].flatMap(([date, post]) => revision(post, date, target)),
    ...missing.flatMap((post) => revision(post, calledOff(post), target)),
  ].map((step) => (lastsTooLong(step.date) ? { ...step, outcome: 'tooLong' } : step));
}

function mayBeUnreadable(post: ImportedPost, file: AgendaFile): boolean {
  return file.unreadable.includes(post.title) || sourceOfPost(post, file)?.isBroken === true;
}

/** Leaves out what the agenda already has from another calendar, or by hand. */
function additions(dates: FileDate[], agenda: EventPost[], target: Target): Step[] {
  const takenIds = new Set(agenda.map(({ id }) => id));
  const standing = agenda.filter(
    ({ origin }) => origin?.calendarId !== target.calendarId && !origin?.cancelled,
  );
  const present = new Set(standing.map(({ title, event }) => keyOf(title, event.startsAt)));
  return dates
    .filter(({ title, startsAt }) => !present.has(keyOf(title, startsAt)))
    .map((date) => {
      const usualId = keyOf(target.groupId, target.calendarId, date.key);
      const postId = takenIds.has(usualId) ? keyOf(usualId, date.likeness) : usualId;
      return { outcome: 'added', postId, date, origin: originOf(date, target) };
    });
}

function revision(post: ImportedPost, date: FileDate, target: Target): Step[] {
  // An entry may have been taken out of the file so that the new readers do not see it.
  const { readers } = date.cancelled ? post.origin : target;
  const origin = originOf(date, { ...target, readers });
  if (dequal(origin, post.origin)) return [];
  const outcome = date.cancelled && !post.event.cancelled ? 'cancelled' : 'changed';
  return [{ outcome, postId: post.id, date, origin }];
}

function calledOff({ title, body, event, origin }: ImportedPost): FileDate {
  return { ...origin, ...event, title, description: body, cancelled: true };
}

function originOf(date: FileDate, { calendarId, readers }: Target): Origin {
  const { key, likeness, version, endsAt, cancelled } = date;
  return { calendarId, key, likeness, version, endsAt, cancelled, readers };
}

function lastsTooLong({ startsAt, endsAt }: ListedDate): boolean {
  return endsAt > dayOf(startsAt, EVENT_LIMITS.days);
}
