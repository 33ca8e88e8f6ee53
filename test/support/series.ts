import type { Resident } from '@/dev/demo/resident';
import { HOUR } from '@/domain/durations';
import { dayOf } from '@/domain/time/days';
import { periodOn } from '@/domain/time/wallClock';
import { transact } from '@/functions/src/core/transaction';
import { readDates } from '@/functions/src/events/readDates';
import { publishEvent } from './events';

const STARTED_AT = Date.now();

/** The day so many days from today. It stays the same if midnight passes during a test. */
export const dayIn = (daysAhead: number) => dayOf(STARTED_AT, daysAhead);

/** From one hour to another, so many days from today. */
export const on = (daysAhead: number, from: number, until: number) =>
  periodOn(dayIn(daysAhead), { from: from * HOUR, until: until * HOUR });

/** From 20:00 to 22:00, or from another hour. */
export const evening = (daysAhead: number, hour = 20) => on(daysAhead, hour, 22);

/** Four weekly evenings, the first a week from now. */
export function publishSeries(author: Resident, event = {}, fields = {}) {
  const repeat = { rhythm: 'weekly', until: evening(28).startsAt } as const;
  return publishEvent(
    author,
    { ...evening(7), ...event },
    { title: 'Rehearsal', repeat, ...fields },
  );
}

export const datesOf = (series: { id: string }) => transact((tx) => readDates(tx, series.id));
