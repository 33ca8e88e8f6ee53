import { tz } from '@date-fns/tz';
import type { Day } from 'date-fns';
import { nextDay } from 'date-fns/nextDay';
import { TIME_ZONE } from '@/domain/deployment';
import { dayOf } from '@/domain/time/days';
import { importCalendar } from '@/functions/src/calendarImport/importCalendar';
import { users } from '@/functions/src/core/collections';
import { importWasteDays } from '@/functions/src/waste/importWasteDays';
import { saveWasteZone } from '@/functions/src/waste/manageZones';
import { calendarFile } from './calendarFiles';
import type { Demo } from './demo';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [1, 2, 3, 4, 5, 6] as const;

const everyWeeks = (interval: number): string => `RRULE:FREQ=WEEKLY;INTERVAL=${interval}`;

function coming({ services }: Demo, weekday: Day, weeksLater = 0): number {
  return dayOf(nextDay(services.now(), weekday, { in: tz(TIME_ZONE) }).getTime(), 7 * weeksLater);
}

async function seedClubCalendar(demo: Demo): Promise<void> {
  const hall = 'LOCATION:Turnhalle Aedermannsdorf';
  const ics = calendarFile(
    {
      title: 'Training Aktive',
      day: coming(demo, FRIDAY),
      hours: ['2000', '2145'],
      lines: [hall, `${everyWeeks(1)};COUNT=12`],
    },
    {
      title: 'Seniorenriege',
      day: coming(demo, WEDNESDAY),
      hours: ['0930', '1030'],
      lines: [hall, `${everyWeeks(2)};COUNT=6`],
    },
    {
      title: 'Turnfahrt auf den Weissenstein',
      day: coming(demo, SATURDAY, 9),
      lines: ['DESCRIPTION:Verpflegung aus dem Rucksack.'],
    },
  );
  await demo.people.vreni.call(importCalendar, { groupId: 'turnverein', ics });
}

async function seedWasteDays(demo: Demo): Promise<void> {
  const { sandra, anna, heidi } = demo.people;
  const zones = [
    { zoneId: 'dorf', name: 'Dorf', refuse: TUESDAY, green: FRIDAY },
    { zoneId: 'klus', name: 'Klus', refuse: THURSDAY, green: MONDAY },
  ] as const;
  for (const { zoneId, name, refuse, green } of zones) {
    const ics = calendarFile(
      { title: 'Kehricht', day: coming(demo, refuse), lines: [everyWeeks(1)] },
      { title: 'Grünabfuhr', day: coming(demo, green), lines: [everyWeeks(2)] },
      { title: 'Papier', day: coming(demo, SATURDAY, 1), lines: [everyWeeks(8)] },
      { title: 'Karton', day: coming(demo, SATURDAY, 1), lines: [everyWeeks(4)] },
      { title: 'Altmetall', day: coming(demo, WEDNESDAY, 3), lines: [everyWeeks(26)] },
    );
    await sandra.call(saveWasteZone, { groupId: 'gemeinde', zoneId, name });
    await sandra.call(importWasteDays, { groupId: 'gemeinde', zoneId, ics });
  }
  for (const { id } of [anna, heidi]) {
    await users()
      .doc(id)
      .update({ waste: { zoneId: 'dorf', mutedKinds: ['Altmetall'] } });
  }
}

export async function seedImports(demo: Demo): Promise<void> {
  await seedClubCalendar(demo);
  await seedWasteDays(demo);
}
