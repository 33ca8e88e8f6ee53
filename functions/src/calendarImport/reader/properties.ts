import type ICAL from 'ical.js';

import { tidy } from '@/domain/text';

/** What ical.js makes of a duration, a day and a time that the file leaves empty. */
const EMPTY_VALUES: unknown[] = ['', '--', '--T::'];

/** A property as tidy text, which is empty where the component has none. */
export function textOf(component: ICAL.Component, name: string): string {
  return tidy(String(valuesOf(component.getFirstProperty(name))[0] ?? ''));
}

/** A property's values in jCal form (RFC 7265), before ical.js interprets them. */
export function valuesOf(property: ICAL.Property | null): unknown[] {
  return property?.jCal.slice(3).filter((value) => !EMPTY_VALUES.includes(value)) ?? [];
}
