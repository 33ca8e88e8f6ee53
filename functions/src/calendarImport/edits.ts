import { dequal } from 'dequal';
import type { DateVersion } from '@/domain/calendarImport/calls';
import type { ImportedPost } from '@/domain/events/eventPost';
import type { FileDigests, Readers } from '@/domain/events/origin';
import type { Merge } from '@/domain/merge';
import { isAudienceLocked } from '@/domain/posts/addressing';
import type { Step } from './plan';
import { keyOf } from './reader/identity';

type Content = Step['date'];
type DateReaders = Pick<ImportedPost, keyof Readers>;

export function digestsOf({
  title,
  description,
  place,
  startsAt,
  endsAt,
  allDay,
}: Content): FileDigests {
  return {
    title: keyOf(title),
    description: keyOf(description),
    place: keyOf(place),
    time: keyOf(startsAt, endsAt, allDay),
  };
}

export function contentOf({ title, body, event }: ImportedPost): Content {
  return { ...event, title, description: body };
}

/** What has changed in the file since the last import, joined with what editors changed by hand. */
export function mergedDate(step: Step, before: ImportedPost, merge: Merge): DateVersion {
  return { ...mergedContent(step, before, merge), ...mergedReaders(step, before, merge) };
}

function mergedContent({ date, origin }: Step, before: ImportedPost, merge: Merge): Content {
  const own = contentOf(before);
  if (before.origin.version === origin.version) return own;

  const stored = digestsOf(own);
  const base = { ...before.fileDigests };
  if (!dequal(before.origin.readers, origin.readers)) {
    // A text of unknown source may have been taken out of the file for the new readers' sake.
    base.description ??= stored.description;
    base.place ??= stored.place;
  }
  const field = merge.fieldsOf({ base, edited: digestsOf(date), stored });
  const sourceOf = (name: keyof FileDigests): Content =>
    field(name, (digests) => digests[name]) === stored[name] ? own : date;
  return {
    ...sourceOf('time'),
    title: sourceOf('title').title,
    description: sourceOf('description').description,
    place: sourceOf('place').place,
  };
}

/** A date to which people have responded stays among them, whoever sees the other dates. */
function mergedReaders({ origin }: Step, before: ImportedPost, merge: Merge): DateReaders {
  const base = before.origin.readers;
  const isLocked = isAudienceLocked(before) && origin.readers.visibility !== 'groups';
  const edited = isLocked ? base : origin.readers;
  const field = merge.fieldsOf<DateReaders>({ base, edited, stored: before });
  return field('readers', ({ visibility, onWebsite }) => ({
    visibility,
    onWebsite: onWebsite && visibility !== 'groups',
  }));
}
