import type ICAL from 'ical.js';

import { Refusal } from '@/domain/refusal';
import { tidyLine } from '@/domain/text';

import type { Range } from './clock';
import type { Moment } from './moment';
import { textOf } from './properties';
import { readMoment, readSchedule, type Schedule } from './schedule';
import { zonesOf, type Zones } from './zones';

/** One VEVENT: a single date, a series, or a change to a date of a series. */
export interface Entry extends Schedule {
  uid: string;
  revision: number;
  title: string;
  description: string;
  place: string;
  cancelled: boolean;
  isPrivate: boolean;
  replaces?: Moment;
  /** Whether the change also applies to all later dates of the series. */
  replacesFollowing: boolean;
}

export type Change = Entry & { replaces: Moment };

export function isChange(entry: Entry): entry is Change {
  return entry.replaces !== undefined;
}

function readEntry(event: ICAL.Component, zones: Zones, allCancelled: boolean): Entry {
  const title = tidyLine(textOf(event, 'summary'));
  const place = textOf(event, 'location');
  const recurrenceId = event.getFirstProperty('recurrence-id');
  if ((title + place).includes('\uFFFD')) throw new RangeError('The text was not UTF-8');
  return {
    ...readSchedule(event, zones),
    // Long UIDs are folded, and an editor may leave spaces at the fold.
    uid: textOf(event, 'uid').replace(/\s/g, ''),
    revision: Number(textOf(event, 'sequence')) || 0,
    title,
    description: textOf(event, 'description'),
    place,
    cancelled: allCancelled || textOf(event, 'status').toUpperCase() === 'CANCELLED',
    isPrivate: ['PRIVATE', 'CONFIDENTIAL'].includes(textOf(event, 'class').toUpperCase()),
    replaces: recurrenceId ? readMoment(recurrenceId, zones) : undefined,
    replacesFollowing: recurrenceId?.getFirstParameter('range')?.toUpperCase() === 'THISANDFUTURE',
  };
}

export function readEntries(calendar: ICAL.Component, range: Range): Entry[] {
  const zones = zonesOf(calendar, range);
  const allCancelled = textOf(calendar, 'method').toUpperCase() === 'CANCEL';
  return calendar.getAllSubcomponents('vevent').map((event) => {
    try {
      return readEntry(event, zones, allCancelled);
    } catch {
      throw new Refusal('calendarEntryBroken', { title: textOf(event, 'summary') });
    }
  });
}
