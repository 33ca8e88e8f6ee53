import type { ImportReport, ListedDate } from '../calendarImport/calls';
import { DAY } from '../durations';
import { lastDayOf, periodOfPickup, type Pickup } from './zone';

/** What one file says about a zone, past days included. */
export interface WasteFile {
  /** In order of time. */
  pickups: Pickup[];
  cancelled: Pickup[];
  /** The kinds of which an entry could not be read. The file only adds to them. */
  incompleteKinds: string[];
}

/** How far a holiday moves a collection, with room for a clock change. */
const USUAL_SHIFT = 2.5 * DAY;

const nameOf = ({ day, kind }: Pickup): string => `${day} ${kind}`;

/** The zone's dates that a file replaces: those of its kinds, from its first day to its last. */
function replacedBy({ pickups, cancelled, incompleteKinds }: WasteFile, zone: Pickup[]): Pickup[] {
  const all = [...pickups, ...cancelled];
  const firstDay = Math.min(...all.map(({ day }) => day));
  const lastDay = Math.max(...all.map(lastDayOf));
  const kinds = [...new Set(all.map(({ kind }) => kind))];
  const fresh = onlyIn(pickups, zone);

  // A correction can move the very first or last date of a kind, and the span with it.
  const ifShifted = (outside: Pickup[]): Pickup[] =>
    outside.length > 1
      ? []
      : outside.filter(({ day, kind }) =>
          fresh.some((other) => other.kind === kind && Math.abs(other.day - day) < USUAL_SHIFT),
        );

  return kinds
    .filter((kind) => !incompleteKinds.includes(kind))
    .map((kind) => zone.filter((pickup) => pickup.kind === kind))
    .flatMap((stored) => [
      ...ifShifted(stored.filter(({ day }) => day < firstDay)),
      ...stored.filter((pickup) => lastDayOf(pickup) >= firstDay && pickup.day <= lastDay),
      ...ifShifted(stored.filter(({ day }) => day > lastDay)),
    ]);
}

/** The zone's dates after an import. Files that come together take nothing from each other. */
export function revisedPickups(before: Pickup[], files: WasteFile[]): Pickup[] {
  const replaced = new Set(files.flatMap((file) => replacedBy(file, before)));
  return distinctInOrder([
    ...before.filter((pickup) => !replaced.has(pickup)),
    ...files.flatMap(({ pickups }) => pickups),
  ]);
}

/** Of two collections of one kind on one day, the later named counts. */
export function distinctInOrder(all: Pickup[]): Pickup[] {
  const distinct = new Map(all.map((pickup) => [nameOf(pickup), pickup]));
  return [...distinct.values()].sort((one, other) => one.day - other.day);
}

export function reportOnRevision(
  before: Pickup[],
  after: Pickup[],
): Omit<ImportReport, 'unreadable'> {
  const lastDays = new Map(before.map((pickup) => [nameOf(pickup), lastDayOf(pickup)]));
  const known = after.filter((pickup) => lastDays.has(nameOf(pickup)));
  const changed = known.filter((pickup) => lastDays.get(nameOf(pickup)) !== lastDayOf(pickup));
  return {
    added: onlyIn(after, before).map(listed),
    cancelled: onlyIn(before, after).map(listed),
    changed: changed.map(listed),
    tooLong: [],
    unchangedCount: known.length - changed.length,
  };
}

function onlyIn(pickups: Pickup[], others: Pickup[]): Pickup[] {
  const shared = new Set(others.map(nameOf));
  return pickups.filter((pickup) => !shared.has(nameOf(pickup)));
}

function listed(pickup: Pickup): ListedDate {
  return { ...periodOfPickup(pickup), title: pickup.kind, allDay: true };
}
