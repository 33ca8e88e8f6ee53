import { HOUR } from '@/domain/durations';
import type { ShiftInput } from '@/domain/shifts/calls';
import { dayOf } from '@/domain/time/days';
import { periodOn } from '@/domain/time/wallClock';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { takeShift } from '@/functions/src/events/takeShift';
import { savePost } from '@/functions/src/posts/savePost';
import type { Demo } from './demo';
import type { DemoPerson } from './logins';
import { between, next } from './weekdays';

const ROSTER: [ShiftInput, DemoPerson[]][] = [
  [
    { id: 'aufbau', label: 'Festzelt aufstellen', needed: 4, hours: between(9, 12) },
    ['urs', 'peter', 'luc', 'marco'],
  ],
  [
    { id: 'kaffee', label: 'Kaffeestube', needed: 2, hours: between(14, 17) },
    ['heidi', 'vreni', 'arta'],
  ],
  [{ id: 'grill', label: 'Grill', needed: 3, hours: between(18, 20) }, ['anna']],
  [
    { id: 'abbau', label: 'Aufräumen', needed: 5, hours: between(24 + 10, 24 + 12) },
    ['ruedi', 'nina'],
  ],
  [{ id: 'kuchen', label: 'Kuchen oder Torte', needed: 6 }, ['claudia', 'sandra', 'anna']],
];

export async function seedShifts({ people, services, pictures }: Demo): Promise<void> {
  const { ruedi, nina, marco, sandra } = people;
  const postId = 'dorffest';
  const day = next('Saturday', dayOf(services.now(), 10));
  await ruedi.ago(2 * HOUR).call(savePost, {
    id: postId,
    type: 'event',
    authorGroupId: 'musikverein',
    visibility: 'region',
    onWebsite: true,
    title: 'Dorffest unter der Linde',
    body: 'Platzkonzert, Kaffeestube und am Abend Tanz im Festzelt. Wer mithilft, bekommt Wurst und Getränk.',
    imageUrls: await pictures(ruedi, 'festival'),
    event: {
      ...periodOn(day, between(14, 23)),
      place: 'Dorfplatz, Balsthal',
      shifts: ROSTER.map(([shift]) => shift),
    },
  });
  for (const [{ id: shiftId }, helpers] of ROSTER) {
    for (const helper of helpers)
      await people[helper].call(takeShift, { postId, shiftId, taking: true });
  }
  for (const guest of [ruedi, nina, marco, sandra])
    await guest.call(answerEvent, { postId, going: true });
}
