import { HOURLY_IMPORTS, MAX_CALENDAR_DATES } from '@/domain/calendarImport/limits';
import { refuseUnless } from '@/domain/refusal';
import { shortened, tidyLine } from '@/domain/text';
import { dayOf, monthOf } from '@/domain/time/days';
import { importWasteDaysCall, WASTE_LIMITS } from '@/domain/waste/calls';
import { reportOnRevision, revisedPickups } from '@/domain/waste/revision';
import { kindsIn, type Pickup } from '@/domain/waste/zone';
import { readFileDates } from '../calendarImport/readFileDates';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { scheduleReminder } from './reminders';
import { readZoneAs, wasteZones } from './zones';

/** Far enough for the whole of next year, whenever its calendar comes out. */
const MONTHS_AHEAD = 24;

export const importWasteDays = residentCall(
  importWasteDaysCall,
  async (input, { user, now }) => {
    const today = dayOf(now);
    const inFile = await readPickups(input.ics, today);
    return transact(async (tx) => {
      const { zone: before } = await readZoneAs(tx, input, user);
      refuseUnless(before, 'notFound');
      const coming = before.pickups.filter(({ day }) => day >= today);
      const zone = { ...before, pickups: revisedPickups(coming, inFile), importedAt: now };
      refuseUnless(kindsIn(zone.pickups).length <= WASTE_LIMITS.kinds, 'tooManyWasteKinds');
      // Several files add up, and a zone's dates share one document.
      refuseUnless(zone.pickups.length <= MAX_CALENDAR_DATES, 'calendarTooManyDates');
      if (!input.dryRun) {
        tx.set(wasteZones().doc(zone.id), zone);
        scheduleReminder(tx, zone, today);
      }
      return reportOnRevision(coming, zone.pickups);
    });
  },
  { hourlyLimit: HOURLY_IMPORTS },
);

/** A collection calendar gives the kind of waste as each date's title. */
async function readPickups(ics: string, today: number): Promise<Pickup[]> {
  const dates = await readFileDates(ics, { from: today, to: monthOf(today, MONTHS_AHEAD) });
  const pickups = dates
    .filter(({ title, startsAt, cancelled }) => title !== '' && startsAt >= today && !cancelled)
    .map(({ title, startsAt }) => ({
      day: dayOf(startsAt),
      kind: tidyLine(shortened(title, WASTE_LIMITS.kindName)),
    }));
  refuseUnless(pickups.length > 0, 'calendarEmpty');
  return pickups;
}
