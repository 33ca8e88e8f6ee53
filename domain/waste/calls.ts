import * as z from 'zod';

import { calendarText, type ImportReport } from '../calendarImport/calls';
import { MAX_CALENDAR_DATES } from '../calendarImport/limits';
import { contract } from '../contract';
import { id, line, moment } from '../fields';

export const WASTE_LIMITS = {
  zones: 30,
  zoneName: 60,
  kinds: 30,
  kindName: 60,
  note: 120,
  files: 60,
  table: 200_000,
};

export const zoneForm = z.strictObject({ name: line(WASTE_LIMITS.zoneName).min(1, 'required') });

export const kindName = line(WASTE_LIMITS.kindName).min(1, 'required');
export const kindNote = line(WASTE_LIMITS.note);
export const noteForm = z.strictObject({ note: kindNote });

/** The group must be official. It speaks for its municipality, to which the zone belongs. */
const zoneOfGroup = z.strictObject({ groupId: id, zoneId: id });

export type ZoneOfGroup = z.output<typeof zoneOfGroup>;

/** Creates the zone, or renames it when the id exists. */
export const saveWasteZoneCall = contract(
  'saveWasteZone',
  zoneOfGroup.extend({
    ...zoneForm.shape,
    /** The zone whose dates and notes a new one starts with. */
    copyOf: id.nullish(),
  }),
).returning<void>();

export const importWasteDaysCall = contract(
  'importWasteDays',
  zoneOfGroup.extend({
    /** One file or several. */
    ics: z
      .preprocess(
        (ics: string | string[]) => [ics].flat(),
        z.array(calendarText).min(1).max(WASTE_LIMITS.files, 'tooMany'),
      )
      .nullish(),
    /** Rows of a date and a kind, as a spreadsheet saves or copies them. */
    tables: z
      .array(z.string())
      .min(1)
      .max(WASTE_LIMITS.files, 'tooMany')
      .refine((tables) => tables.join('').length <= WASTE_LIMITS.table, 'tooLong')
      .nullish(),
    dryRun: z.boolean().nullish(),
  }),
).returning<ImportReport>();

const kindOfZone = zoneOfGroup.extend({ kind: kindName });

export type KindOfZone = z.output<typeof kindOfZone>;

export const pickupDays = z.strictObject({ day: moment, lastDay: moment.nullish() });

const kindChange = kindOfZone.extend({
  add: z.array(pickupDays).max(MAX_CALENDAR_DATES, 'tooMany').nullish(),
  /** The first days of the collections to take away. */
  remove: z.array(moment).max(MAX_CALENDAR_DATES, 'tooMany').nullish(),
  /** An empty one takes the note away. */
  note: kindNote.nullish(),
});

export type KindChange = z.output<typeof kindChange>;

export const saveWasteKindCall = contract('saveWasteKind', kindChange).returning<void>();

export const removeWasteKindCall = contract('removeWasteKind', kindOfZone).returning<void>();

export const deleteWasteZoneCall = contract('deleteWasteZone', zoneOfGroup).returning<void>();
