import { HOURLY_IMPORTS, MAX_CALENDAR_DATES } from '@/domain/calendarImport/limits';
import { Refusal, refuseUnless } from '@/domain/refusal';
import { dayOf, lastMomentOf, monthOf } from '@/domain/time/days';
import { importWasteDaysCall } from '@/domain/waste/calls';
import { reportOnRevision, revisedPickups } from '@/domain/waste/revision';
import { comingPickups, endOfReach, kindsIn, type Pickup } from '@/domain/waste/zone';
import type { Range } from '../calendarImport/reader/clock';
import { readFiles, refusalOfEmpty } from '../calendarImport/readFiles';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { kindsAmong } from './kinds';
import { storeDates } from './reminders';
import { wasteFileOf, type TitledDates } from './wasteFiles';
import { readZoneAs, requireRoomFor } from './zones';

/** A file's past dates show that it also covers the days before its next one. */
const MONTHS_BACK = 12;

export const importWasteDays = residentCall(
  importWasteDaysCall,
  async (input, { user, now }) => {
    const today = dayOf(now);
    const range = { from: monthOf(today, -MONTHS_BACK), to: endOfReach(now) };
    const { ics, tables } = input;
    refuseUnless(ics ?? tables, 'invalidInput', 'ics');
    const files: TitledDates[] = [
      ...(ics ? await readFiles(ics, range) : []),
      ...(tables ? await readTables(tables, range) : []),
    ];
    const unreadable = files.flatMap((file) => file.unreadable);
    const dates = files.flatMap((file) => file.dates);
    if (!dates.some((date) => date.title !== '' && lastMomentOf(date) >= today)) {
      throw ics ? refusalOfEmpty(unreadable) : new Refusal('tableEmpty');
    }
    refuseUnless(dates.length <= MAX_CALENDAR_DATES, 'calendarTooManyDates');

    return transact(async (tx) => {
      const { zone: before } = await readZoneAs(tx, input, user);
      refuseUnless(before, 'notFound');
      const coming = comingPickups(before.pickups, today);
      const pickups = comingPickups(withFiles(coming, files), today);
      requireRoomFor(pickups);
      if (!input.dryRun) storeDates(tx, { ...before, pickups }, now);
      return { ...reportOnRevision(coming, pickups), unreadable };
    });
  },
  { hourlyLimit: HOURLY_IMPORTS },
);

/** Loads the reader on first use, to keep its library out of every cold start. */
async function readTables(tables: string[], range: Range): Promise<TitledDates[]> {
  const { readTable } = await import('./readTable');
  return tables.map((table) => readTable(table, range));
}

/** The zone's kinds are read along with the files' titles, so that both name a kind alike. */
function withFiles(stored: Pickup[], files: TitledDates[]): Pickup[] {
  const titles = files.flatMap(({ dates }) => dates.map(({ title }) => title));
  const kindsOf = kindsAmong([...kindsIn(stored), ...titles]);
  return revisedPickups(
    stored.flatMap((pickup) => kindsOf(pickup.kind).map((kind) => ({ ...pickup, kind }))),
    files.map((file) => wasteFileOf(file, kindsOf)),
  );
}
