import windowsZones from 'cldr-core/supplemental/windowsZones.json';
import { addYears } from 'date-fns/addYears';
import ICAL from 'ical.js';

import { TIME_ZONE } from '@/domain/deployment';
import { SECOND } from '@/domain/durations';

import { memoized } from '@/domain/memoized';
import { offsetsIn } from '@/domain/time/zone';
import { UTC, type Range, type Zone } from './clock';
import { parseMoment } from './moment';
import { ifReadable, REJECTED_LINE } from './parse';
import { textOf, valuesOf } from './properties';
import { readRules } from './rule';

/** The zone that a TZID names, or without one the calendar's own. Throws for an unknown one. */
export type Zones = (name: string | undefined) => Zone;

/** CLDR's code for the world, under which each Windows zone has its main IANA zone. */
const WORLD = '001';

const IANA_BY_WINDOWS_NAME = new Map(
  windowsZones.supplemental.windowsZones.mapTimezones
    .filter(({ mapZone }) => mapZone._territory === WORLD)
    .map(({ mapZone }) => [mapZone._other.toLowerCase(), mapZone._type]),
);

/** As in "/mozilla.org/20050126_1/Europe/Zurich". */
const VENDOR_PREFIX = /^\/(?:[^/]+\.[^/]+\/(?:\d[^/]*\/|Tzfile\/)?)?/;

/** What people are shown for the region's zone. The offset is the winter's, also in summer. */
const CENTRAL_EUROPE =
  /^\(?(?:GMT|UTC) ?\+0?1(?:[:.]?00)?\)?$|^(?:CEST|MES?Z)$|mitteleurop|central europe|europ[ae] centrale/i;

export const REGION_ZONE = offsetsIn(TIME_ZONE);

function knownZone(name: string): Zone | undefined {
  const timeZone = IANA_BY_WINDOWS_NAME.get(name.toLowerCase()) ?? name.replace(VENDOR_PREFIX, '');
  const format = ifReadable(() => new Intl.DateTimeFormat('en', { timeZone }));
  const canonical = format?.resolvedOptions().timeZone;
  if (!canonical) return undefined;
  return canonical === 'UTC' ? UTC : offsetsIn(canonical);
}

/** As in "(GMT +01:00)" and "(UTC+00:00) Dublin, Edinburgh, Lisbon, London". */
function displayedZone(name: string): Zone | undefined {
  if (CENTRAL_EUROPE.test(name)) return REGION_ZONE;
  const cities = name.split(/[(),/]/).map((city) => `/${city.trim().replaceAll(' ', '_')}`);
  const ofCity = (zone: string): boolean => cities.some((city) => zone.endsWith(city));
  const found = Intl.supportedValuesOf('timeZone').find(ofCity);
  return found ? offsetsIn(found) : undefined;
}

function offsetOf(observance: ICAL.Component, name: string): number {
  const offset = observance.getFirstPropertyValue(name);
  if (!(offset instanceof ICAL.UtcOffset)) throw new RangeError(`A zone lacks its ${name}`);
  return offset.toSeconds() * SECOND;
}

/** The clock changes of one STANDARD or DAYLIGHT block, up to an instant. */
function clockChanges(observance: ICAL.Component, to: number) {
  if (observance.hasProperty(REJECTED_LINE)) throw new RangeError('A zone has a broken line');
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
function definedZone(calendar: ICAL.Component, name: string, range: Range): Zone | undefined {
  const changes = calendar
    .getAllSubcomponents('vtimezone')
    .filter((definition) => textOf(definition, 'tzid') === name)
    .flatMap((definition) => definition.getAllSubcomponents())
    .flatMap((observance) => clockChanges(observance, addYears(range.to, 1).getTime()))
    .sort((a, b) => a.at - b.at);
  const [earliest] = changes;
  if (!earliest) return undefined;
  return (instant) => changes.findLast(({ at }) => at <= instant)?.after ?? earliest.before;
}

/** A known name wins over the file's own definition, which is often cut short or out of date. */
export function zonesOf(calendar: ICAL.Component, range: Range): Zones {
  const own = knownZone(textOf(calendar, 'x-wr-timezone')) ?? REGION_ZONE;
  const named = memoized(
    (name: string) =>
      knownZone(name) ??
      ifReadable(() => definedZone(calendar, name, range)) ??
      displayedZone(name),
  );
  return (name) => {
    const zone = name ? named(name) : own;
    if (!zone) throw new RangeError(`Unknown time zone: ${name}`);
    return zone;
  };
}
