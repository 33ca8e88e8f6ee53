import type ICAL from 'ical.js';
import { tidyLine } from '@/domain/text';
import { mayReach, salvageTimes } from './brokenEntry';
import type { Range } from './clock';
import type { Moment } from './moment';
import { ifReadable, REJECTED_LINE } from './parse';
import { plainText } from './plainText';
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
  /** It cannot be read, and gives no dates. */
  isBroken: boolean;
  /** It is broken, and might have had a date in the range. */
  isMissed: boolean;
  replaces?: Moment;
  /** Whether the change also applies to all later dates of the series. */
  replacesFollowing: boolean;
}

export type Change = Entry & { replaces: Moment };

export function isChange(entry: Entry): entry is Change {
  return entry.replaces !== undefined;
}

function readTimes(event: ICAL.Component, zones: Zones): Schedule & Pick<Entry, 'replaces'> {
  const recurrenceId = event.getFirstProperty('recurrence-id');
  const replaces = recurrenceId ? readMoment(recurrenceId, zones) : undefined;
  return { replaces, ...readSchedule(event, zones) };
}

export function readEntries(calendar: ICAL.Component, range: Range): Entry[] {
  const zones = zonesOf(calendar, range);
  const allCancelled = textOf(calendar, 'method').toUpperCase() === 'CANCEL';

  return calendar.getAllSubcomponents('vevent').map((event) => {
    const title = tidyLine(plainText(textOf(event, 'summary')));
    const place = plainText(textOf(event, 'location'));
    const isGarbled = event.hasProperty(REJECTED_LINE) || (title + place).includes('\uFFFD');
    const times = isGarbled ? undefined : ifReadable(() => readTimes(event, zones));
    const reach = event.getFirstProperty('recurrence-id')?.getFirstParameter('range');
    return {
      // Long UIDs are folded, and an editor may leave spaces at the fold.
      uid: textOf(event, 'uid').replace(/\s/g, ''),
      revision: Number(textOf(event, 'sequence')) || 0,
      title,
      description: textOf(event, 'description'),
      place,
      cancelled: allCancelled || textOf(event, 'status').toUpperCase() === 'CANCELLED',
      isPrivate: ['PRIVATE', 'CONFIDENTIAL'].includes(textOf(event, 'class').toUpperCase()),
      isBroken: !times,
      isMissed: !times && mayReach(event, range),
      replacesFollowing: reach?.toUpperCase() === 'THISANDFUTURE',
      ...(times ?? salvageTimes(event, zones)),
    };
  });
}
