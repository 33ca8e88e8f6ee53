import type { User } from '@/domain/accounts/user';
import { dotted } from '@/domain/dotted';
import type { Notice } from '@/domain/notifications/notification';
import { eveningBefore } from '@/domain/notifications/timing';
import { dayOf } from '@/domain/time/days';
import { kindsIn, noteOn, WASTE_LINK, type WasteZone } from '@/domain/waste/zone';
import { users, wasteZones } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { pageAfter } from '../core/paging';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';

interface Reminder {
  zoneId: string;
  day: number;
  /** Each change of dates starts a new chain of reminders. One from an older chain stops. */
  importedAt: number;
  afterId?: string;
}

/** Stores a zone whose dates have changed, and starts its reminders anew. A note goes with its kind. */
export function storeDates(tx: Transaction, changed: WasteZone, now: number): void {
  const kinds = kindsIn(changed.pickups);
  const notes = (changed.notes ?? []).filter(({ kind }) => kinds.includes(kind));
  const zone = { ...changed, notes, importedAt: now };
  tx.set(wasteZones().doc(zone.id), zone);
  scheduleReminder(tx, zone, dayOf(now));
}

/** For the zone's first collection after the day of `moment`. That reminder schedules the next. */
function scheduleReminder(tx: Transaction, zone: WasteZone, moment: number): void {
  const day = zone.pickups.find((pickup) => pickup.day > moment)?.day;
  if (day === undefined) return;
  enqueue(
    tx,
    remindOfCollection,
    { zoneId: zone.id, day, importedAt: zone.importedAt },
    eveningBefore(day),
  );
}

export const remindOfCollection: JobKind<Reminder> = {
  name: 'remindOfCollection',
  async step(reminder, { tx, now }) {
    const zone = await tx.get(wasteZones().doc(reminder.zoneId));
    if (zone?.importedAt !== reminder.importedAt) return null;
    // After an outage, "tomorrow" may no longer be true.
    const afterId = now < reminder.day ? await remindSome(tx, zone, reminder) : null;
    if (afterId) return { ...reminder, afterId };
    scheduleReminder(tx, zone, Math.max(reminder.day, now));
    return null;
  },
};

/** Reminds one page of those who chose the zone and still live there. Returns where it ended. */
async function remindSome(
  tx: Transaction,
  zone: WasteZone,
  { day, afterId }: Reminder,
): Promise<string | null> {
  const residents = users()
    .where('waste.zoneId', '==', zone.id)
    .where('homeMunicipalityId', '==', zone.municipalityId);
  const { docs, lastId } = await pageAfter(tx, residents, afterId);
  const kinds = kindsIn(zone.pickups.filter((pickup) => pickup.day === day));
  function wantedBy({ waste }: User): string {
    const wanted = kinds.filter((kind) => !waste?.mutedKinds.includes(kind));
    return dotted(wanted.join(', '), noteOn(zone, wanted));
  }

  const people = docs.map((doc) => doc.data());
  for (const wanted of new Set(people.map(wantedBy).filter(Boolean))) {
    const userIds = people.filter((user) => wantedBy(user) === wanted).map(({ id }) => id);
    announce(tx, noticeOf(day, wanted), { userIds });
  }
  return lastId;
}

function noticeOf(day: number, detail: string): Notice {
  return {
    kind: 'wasteCollection',
    params: { day },
    category: 'waste',
    detail,
    link: WASTE_LINK,
    actorId: null,
    postId: null,
    // From then on, "tomorrow" would be wrong.
    pushUntil: day,
    onceAs: `waste_${day}`,
  };
}
