import { refuseUnless } from '../refusal';
import { SERIES_LIMITS } from '../series/calls';
import { repeatedDay } from '../series/rhythm';
import { isWithinAYear } from '../series/series';
import { dayOf } from '../time/days';
import { movedToDay } from '../time/wallClock';
import { isRescheduled, type EventTimes } from './event';
import type { SeriesDate } from './seriesDates';

/** A position in a series, with the times that the rhythm gives it. */
export interface Slot extends EventTimes {
  position: number;
}

/** What carries these dates, given in order, on to `until`. Past and taken days are left out. */
export function furtherSlots(dates: SeriesDate[], until: number, now: number): Slot[] {
  refuseUnless(isWithinAYear(now, until), 'seriesTooLong', 'until');
  const [anchor, last] = [anchorOf(dates), dates.at(-1)];
  if (!anchor || !last) return [];

  const takenDays = new Set(dates.map(({ event }) => dayOf(event.startsAt)));
  const slots: Slot[] = [];
  let slot = slotAfter(anchor, last.series.position + 1);
  while (dayOf(slot.startsAt) <= until) {
    if (slot.startsAt > now && !takenDays.has(dayOf(slot.startsAt))) slots.push(slot);
    slot = slotAfter(anchor, slot.position + 1);
  }
  const coming = dates.filter(({ event }) => event.startsAt > now);
  refuseUnless(coming.length + slots.length <= SERIES_LIMITS.dates, 'seriesTooLong', 'until');
  return slots;
}

/**
 * The date from which the present rhythm counts. A date that was moved alone is in step with no
 * other, whereas dates that were moved together are in step with the first of them.
 */
function anchorOf(dates: SeriesDate[]): SeriesDate | undefined {
  for (const date of [...dates].reverse()) {
    const anchor = dates.find((other) => other !== date && isInStep(date, other));
    if (anchor) return anchor;
  }
  // No two are in step, so the one that was changed least decides.
  return [...dates].sort((one, other) => one.event.sequence - other.event.sequence)[0];
}

function isInStep({ event, series }: SeriesDate, anchor: SeriesDate): boolean {
  return !isRescheduled(event, slotAfter(anchor, series.position));
}

function slotAfter({ event, series }: SeriesDate, position: number): Slot {
  const day = repeatedDay(event.startsAt, series.rhythm, position - series.position);
  return { ...movedToDay(event, day), allDay: event.allDay, position };
}
