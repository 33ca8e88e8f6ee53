import type {
  ImportReport,
  KnownCalendar,
  ListedDate,
  Outcome,
} from '@/domain/calendarImport/calls';
import type { ImportedPost } from '@/domain/events/eventPost';
import { POST_LIMITS } from '@/domain/postBase/input';
import { shortened } from '@/domain/text';
import type { AgendaFile } from './fileDates';
import type { Step } from './plan';

export function listed({ title, startsAt, endsAt, allDay }: ListedDate): ListedDate {
  return { title: shortened(title, POST_LIMITS.title), startsAt, endsAt, allDay };
}

export function reportOn(steps: Step[], { dates, unreadable }: AgendaFile): ImportReport {
  const those = (outcome: Outcome): ListedDate[] =>
    steps.filter((step) => step.outcome === outcome).map(({ date }) => listed(date));
  const affected = new Set(steps.map(({ date }) => date));
  return {
    added: those('added'),
    changed: those('changed'),
    cancelled: those('cancelled'),
    tooLong: those('tooLong'),
    unchangedCount: dates.filter((date) => !date.cancelled && !affected.has(date)).length,
    unreadable,
  };
}

export function describeCalendars(calendars: Map<string, ImportedPost[]>): KnownCalendar[] {
  return [...calendars].map(([id, dates]) => ({
    id,
    firstTitle: dates[0]?.title ?? '',
    dateCount: dates.length,
  }));
}
