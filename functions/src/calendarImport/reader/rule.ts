import ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';

import { DAY, SECOND } from '@/domain/durations';
import { Refusal } from '@/domain/refusal';

import { dayOf, timeOfDay, toClock, type Clock, type Range } from './clock';
import { instantOf, parseMoment, type Moment } from './moment';
import { valuesOf } from './properties';

/** Enough to count off a daily rule that began in 1900. */
const MAX_STEPS = 60_000;
const LAST_SECOND_OF_DAY = DAY - SECOND;

const KNOWN_PART =
  /^(?:freq|interval|count|wkst|by(?:second|minute|hour|day|monthday|yearday|weekno|month|setpos)|x-.+)?$/;

export interface Rule {
  text: string;
  startsWithin: (clockRange: Range) => Clock[];
}

/** RFC 5545 wants UNTIL in the form of the first date, but files mix days and times freely. */
function lastStart(value: unknown, first: Moment): Clock {
  if (value === undefined) return Infinity;
  const until = parseMoment(value, () => first.zone);
  const wholeDay = until.isDay || (first.isDay && timeOfDay(until.clock) === LAST_SECOND_OF_DAY);
  return wholeDay ? dayOf(until.clock) + LAST_SECOND_OF_DAY : toClock(instantOf(until), first.zone);
}

/**
 * Reads an RRULE or EXRULE. It is expanded by rrule-temporal, because the iterator of ical.js
 * never returns from some rules that match nothing, and moves 29 February to 1 March.
 */
function readRule(property: ICAL.Property, first: Moment): Rule {
  const [, , , { until, ...parts }] = property.jCal;
  // Both libraries would pass over these, and give dates that the file does not mean.
  if (parts.count < 1 || !Object.keys(parts).every((part) => KNOWN_PART.test(part))) {
    throw new RangeError('Not a repeat rule');
  }
  const last = lastStart(until, first);
  const start = ICAL.Time.fromJSDate(new Date(first.clock), true).toICALString();
  const rule = new RRuleTemporal({
    rruleString: `DTSTART:${start}\nRRULE:${ICAL.Recur.fromData(parts).toString()}`,
    includeDtstart: property.name === 'rrule',
    maxIterations: MAX_STEPS,
    maxCandidateEvaluations: MAX_STEPS,
  });

  function startsWithin({ from, to }: Range): Clock[] {
    const latest = Math.min(to - 1, last);
    if (latest < Math.max(from, first.clock)) return [];
    try {
      const starts = rule.between(new Date(from), new Date(latest), true);
      return starts.map(({ epochMilliseconds: clock }) => (first.isDay ? dayOf(clock) : clock));
    } catch {
      // The rule was checked when it was built, so it has run out of steps.
      throw new Refusal('calendarTooManyDates');
    }
  }
  return { text: property.toICALString(), startsWithin };
}

export function readRules(
  component: ICAL.Component,
  name: 'rrule' | 'exrule',
  first: Moment,
): Rule[] {
  // Some programs write an empty rule on every entry that does not repeat.
  const hasParts = (value: unknown) => Object.keys(value ?? {}).some(Boolean);
  return component
    .getAllProperties(name)
    .filter((property) => valuesOf(property).some(hasParts))
    .map((property) => readRule(property, first));
}
