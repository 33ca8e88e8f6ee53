import * as z from 'zod';

import { calendarText, type ImportReport } from '../calendarImport/calls';
import { contract } from '../contract';
import { id, line } from '../fields';

export const WASTE_LIMITS = { zones: 30, zoneName: 60, kinds: 30, kindName: 60, files: 60 };

export const zoneForm = z.strictObject({ name: line(WASTE_LIMITS.zoneName).min(1, 'required') });

/** The group must be official. It speaks for its municipality, to which the zone belongs. */
const zoneOfGroup = z.strictObject({ groupId: id, zoneId: id });

export type ZoneOfGroup = z.output<typeof zoneOfGroup>;

/** Creates the zone, or renames it when the id exists. */
export const saveWasteZoneCall = contract(
  'saveWasteZone',
  zoneOfGroup.extend(zoneForm.shape),
).returning<void>();

export const importWasteDaysCall = contract(
  'importWasteDays',
  zoneOfGroup.extend({
    /** One file or several. */
    ics: z.preprocess(
      (ics: string | string[]) => [ics].flat(),
      z.array(calendarText).min(1).max(WASTE_LIMITS.files, 'tooMany'),
    ),
    dryRun: z.boolean().nullish(),
  }),
).returning<ImportReport>();

export const removeWasteKindCall = contract(
  'removeWasteKind',
  zoneOfGroup.extend({ kind: line(WASTE_LIMITS.kindName).min(1, 'required') }),
).returning<void>();

export const deleteWasteZoneCall = contract('deleteWasteZone', zoneOfGroup).returning<void>();
