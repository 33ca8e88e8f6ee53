import { HOURLY_IMPORTS, MAX_CALENDAR_DATES } from '@/domain/calendarImport/limits';
import { refuseUnless } from '@/domain/refusal';
import { dayOf, lastMomentOf, monthOf } from '@/domain/time/days';
import { importWasteDaysCall, WASTE_LIMITS } from '@/domain/waste/calls';
import { reportOnRevision, revisedPickups } from '@/domain/waste/revision';
import { comingPickups, kindsIn, type Pickup } from '@/domain/waste/zone';
import type { CalendarFile } from '../calendarImport/reader/readCalendar';
import { readFiles, refusalOfEmpty } from '../calendarImport/readFiles';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { kindsAmong } from './kinds';
import { scheduleReminder } from './reminders';
import { wasteFileOf } from './wasteFiles';
import { readZoneAs, wasteZones } from './zones';

/** Far enough for the whole of next year, whenever its calendar comes out. */
const MONTHS_AHEAD = 24;

/** A file's past dates show that it also covers the days before its next one. */
const MONTHS_BACK = 12;

export const importWasteDays = residentCall(
  importWasteDaysCall,
  async (input, { user, now }) => {
    const today = dayOf(now);
    const range = { from: monthOf(today, -MONTHS_BACK), to: monthOf(today, MONTHS_AHEAD) };
    const files = await readFiles(input.ics, range);
    const unreadable = files.flatMap((file) => file.unreadable);
    const dates = files.flatMap((file) => file.dates);
    if (!dates.some((date) => date.title !== '' && lastMomentOf(date) >= today)) {
      throw refusalOfEmpty(unreadable);
    }
    refuseUnless(dates.length <= MAX_CALENDAR_DATES, 'calendarTooManyDates');

    return transact(async (tx) => {
      const { zone: before } = await readZoneAs(tx, input, user);
      refuseUnless(before, 'notFound');
      const coming = comingPickups(before.pickups, today);
      const pickups = comingPickups(withFiles(coming, files), today);
      refuseUnless(kindsIn(pickups).length <= WASTE_LIMITS.kinds, 'tooManyWasteKinds');
      // Imports add up, and a zone's dates share one document.
      refuseUnless(pickups.length <= MAX_CALENDAR_DATES, 'calendarTooManyDates');
      if (!input.dryRun) {
        const zone = { ...before, pickups, importedAt: now };
        tx.set(wasteZones().doc(zone.id), zone);
        scheduleReminder(tx, zone, today);
      }
      return { ...reportOnRevision(coming, pickups), unreadable };
    });
  },
  { hourlyLimit: HOURLY_IMPORTS },
);

/** The zone's kinds are read along with the files' titles, so that both name a kind alike. */
function withFiles(stored: Pickup[], files: CalendarFile[]): Pickup[] {
  const titles = files.flatMap(({ dates }) => dates.map(({ title }) => title));
  const kindsOf = kindsAmong([...kindsIn(stored), ...titles]);
  return revisedPickups(
    stored.flatMap((pickup) => kindsOf(pickup.kind).map((kind) => ({ ...pickup, kind }))),
    files.map((file) => wasteFileOf(file, kindsOf)),
  );
}
