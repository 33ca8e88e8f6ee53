import { refuseUnless } from '@/domain/refusal';
import { dayOf } from '@/domain/time/days';
import { saveWasteKindCall } from '@/domain/waste/calls';
import { distinctInOrder } from '@/domain/waste/revision';
import { comingPickups, isWithinReach, kindsIn, type Pickup } from '@/domain/waste/zone';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { storeDates } from './reminders';
import { readZoneAs, requireRoomFor } from './zones';

/** It names what changes, not the result, so a repeat does nothing and two editors lose nothing. */
export const saveWasteKind = residentCall(saveWasteKindCall, (input, { user, now }) =>
  transact(async (tx) => {
    const { zone } = await readZoneAs(tx, input, user);
    refuseUnless(zone, 'notFound');
    const coming = comingPickups(zone.pickups, dayOf(now));
    // Residents mute a kind by its name, so the known spelling stays.
    const kind =
      kindsIn(coming).find((known) => known.toLowerCase() === input.kind.toLowerCase()) ??
      input.kind;

    const added = (input.add ?? []).map((days): Pickup => {
      const [day, lastDay] = [dayOf(days.day), dayOf(days.lastDay ?? days.day)];
      return { day, ...(lastDay > day && { lastDay }), kind };
    });
    refuseUnless(
      added.every((pickup) => isWithinReach(pickup, now)),
      'dayOutOfRange',
      'day',
    );
    const removed = new Set(input.remove?.map((day) => dayOf(day)));
    const kept = coming.filter((pickup) => pickup.kind !== kind || !removed.has(pickup.day));
    const pickups = distinctInOrder([...kept, ...added]);
    requireRoomFor(pickups);

    const notes = new Map(zone.notes?.map((note) => [note.kind, note]));
    if (input.note) notes.set(kind, { kind, text: input.note });
    else if (input.note === '') notes.delete(kind);
    storeDates(tx, { ...zone, pickups, notes: [...notes.values()] }, now);
  }),
);
