import type { Period } from '../time/days';

export interface CalendarDate extends Period {
  allDay: boolean;
  place: string;
  cancelled: boolean;
  sequence: number;
}

/** Those that do not apply are left out. */
type Lines = (string | false | undefined)[];

/** What a type adds to a post on the public pages. It tells nothing about any resident. */
export interface PublicDetails {
  /** In place of the post's own, where that alone would mislead. */
  title?: string;
  /** Its kind and state, such as "Wanted" or "Cancelled". */
  labels?: Lines;
  /** Such as its time, place or price. */
  facts?: Lines;
  /** What readers can choose from. */
  choices?: string[];
  /** When time alone changes any of this. */
  changesAt?: number;
}
