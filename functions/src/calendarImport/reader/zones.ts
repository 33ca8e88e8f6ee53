import { tzOffset } from '@date-fns/tz';
import windowsZones from 'cldr-core/supplemental/windowsZones.json';
import { addYears } from 'date-fns/addYears';
import ICAL from 'ical.js';

import { TIME_ZONE } from '@/domain/deployment';
import { MINUTE, SECOND } from '@/domain/durations';

import { UTC, type Range, type Zone } from './clock';
import { parseMoment } from './moment';
import { textOf, valuesOf } from './properties';
import { readRules } from './rule';

/** The zone that a TZID names. Throws for one that is neither known nor defined in the file. */
export type Zones = (name: string) => Zone;

/** CLDR's code for the world, under which each Windows zone has its main IANA zone. */
const WORLD = '001';

const IANA_BY_WINDOWS_NAME = new Map(
  windowsZones.supplemental.windowsZones.mapTimezones
    .filter(({ mapZone }) => mapZone._territory === WORLD)
    .map(({ mapZone }) => [mapZone._other.toLowerCase(), mapZone._type]),
);

/** As in "/mozilla.org/20050126_1/Europe/Zurich". */
const VENDOR_PREFIX = /^\/(?:[^/]+\.[^/]+\/(?:\d[^/]*\/|Tzfile\/)?)?/;

function ianaZone(name: string): Zone {
  return (instant) => Math.round(tzOffset(name, new Date(instant)) * MINUTE);
}

export const REGION_ZONE = ianaZone(TIME_ZONE);

function knownZone(name: string): Zone | undefined {
  const timeZone = IANA_BY_WINDOWS_NAME.get(name.toLowerCase()) ?? name.replace(VENDOR_PREFIX, '');
  try {
    const canonical = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    return canonical === 'UTC' ? UTC : ianaZone(canonical);
  } catch {
    return undefined;
  }
}

function offsetOf(observance: ICAL.Component, name: string): number {
  const offset = observance.getFirstPropertyValue(name);
  if (!(offset instanceof ICAL.UtcOffset)) throw new RangeError(`A zone lacks its ${name}`);
  return offset.toSeconds() * SECOND;
}

/** The clock changes of one STANDARD or DAYLIGHT block, up to an instant. */
function clockChanges(observance: ICAL.Component, to: number) {
  const before = offsetOf(observance, 'tzoffsetfrom');
  const after = offsetOf(observance, 'tzoffsetto');
  const zoneBefore: Zone = () => before;
  const read = (value: unknown) => parseMoment(value, () => zoneBefore);

  const first = read(valuesOf(observance.getFirstProperty('dtstart'))[0]);
  const listed = observance.getAllProperties('rdate').flatMap(valuesOf).map(read);
  const repeated = readRules(observance, 'rrule', first).flatMap((rule) =>
    rule.startsWithin({ from: first.clock, to }),
  );
  const clocks = [first.clock, ...listed.map(({ clock }) => clock), ...repeated];
  return clocks.map((clock) => ({ at: clock - before, before, after }));
}

/** Not ICAL.Timezone, which would follow the file's rules with no limit on its steps. */
function definedZone(calendar: ICAL.Component, name: string, range: Range): Zone {
  const changes = calendar
    .getAllSubcomponents('vtimezone')
    .filter((definition) => textOf(definition, 'tzid') === name)
    .flatMap((definition) => definition.getAllSubcomponents())
    .flatMap((observance) => clockChanges(observance, addYears(range.to, 1).getTime()))
    .sort((a, b) => a.at - b.at);
  const [earliest] = changes;
  if (!earliest) throw new RangeError(`Unknown time zone: ${name}`);
  return (instant) => changes.findLast(({ at }) => at <= instant)?.after ?? earliest.before;
}

/** A known name wins over the file's own definition, which is often cut short or out of date. */
export function zonesOf(calendar: ICAL.Component, range: Range): Zones {
  const found = new Map<string, Zone>();
  return (name) => {
    const zone = found.get(name) ?? knownZone(name) ?? definedZone(calendar, name, range);
    found.set(name, zone);
    return zone;
  };
}
