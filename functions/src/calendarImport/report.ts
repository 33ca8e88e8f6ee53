import type {
  DateConflict,
  DateVersion,
  ImportReport,
  KnownCalendar,
  ListedDate,
  Outcome,
} from '@/domain/calendarImport/calls';
import { isImported, type EventPost, type ImportedPost } from '@/domain/events/eventPost';
import { Merge } from '@/domain/merge';
import { POST_LIMITS } from '@/domain/postBase/input';
import { shortened } from '@/domain/text';
import { mergedDate } from './edits';
import type { AgendaFile } from './fileDates';
import type { Step } from './plan';

/** Enough to tell two descriptions apart, in a report that may hold hundreds. */
const SHOWN_LETTERS = 300;

export function listed({ title, startsAt, endsAt, allDay }: ListedDate): ListedDate {
  return { title: shortened(title, POST_LIMITS.title), startsAt, endsAt, allDay };
}

export function reportOn(
  steps: Step[],
  { dates, unreadable }: AgendaFile,
  agenda: EventPost[],
): ImportReport {
  const stored = new Map(agenda.filter(isImported).map((post) => [post.id, post]));
  const results = steps.map((step) => resultOf(step, stored.get(step.postId)));
  const those = (outcome: Outcome): ListedDate[] =>
    results
      .filter((result) => result.outcome === outcome)
      .map(({ date }) => listed(date))
      .sort((one, other) => one.startsAt - other.startsAt);
  const affected = new Set(steps.map(({ date }) => date));
  return {
    added: those('added'),
    changed: those('changed'),
    cancelled: those('cancelled'),
    tooLong: those('tooLong'),
    unchangedCount: dates.filter((date) => !date.cancelled && !affected.has(date)).length,
    unreadable,
    conflicts: results.flatMap(({ conflict }) => conflict ?? []),
  };
}

interface Result {
  /** None for a conflict, whose outcome the editor has yet to choose. */
  outcome?: Outcome;
  date: ListedDate;
  conflict?: DateConflict;
}

/** What a step comes to, once edits by hand are taken into account. */
function resultOf(step: Step, before: ImportedPost | undefined): Result {
  const { outcome, postId } = step;
  if (!before || outcome === 'tooLong') return step;
  const merge = new Merge();
  const date = mergedDate(step, before, merge);
  if (outcome === 'cancelled' || merge.conflicts.length === 0) return { outcome, date };

  const file = shown(mergedDate(step, before, new Merge(() => true)));
  const conflict = { postId, fields: merge.conflicts, own: shown(date), file };
  return { date, conflict };
}

function shown({ description, place, visibility, onWebsite, ...date }: DateVersion): DateVersion {
  return {
    ...listed(date),
    description: shortened(description, SHOWN_LETTERS),
    place,
    visibility,
    onWebsite,
  };
}

export function describeCalendars(calendars: Map<string, ImportedPost[]>): KnownCalendar[] {
  return [...calendars].map(([id, dates]) => ({
    id,
    firstTitle: dates[0]?.title ?? '',
    dateCount: dates.length,
  }));
}
