import { refuseUnless } from '@/domain/refusal';
import {
  deleteWasteZoneCall,
  removeWasteKindCall,
  saveWasteZoneCall,
  WASTE_LIMITS,
} from '@/domain/waste/calls';

import { residentCall } from '../core/callable';
import { groups, wasteZones } from '../core/collections';
import { transact } from '../core/transaction';
import { storeDates } from './reminders';
import { readZoneAs } from './zones';

export const saveWasteZone = residentCall(saveWasteZoneCall, (input, { user, now }) =>
  transact(async (tx) => {
    const { zoneId: id, name } = input;
    const { zone, place } = await readZoneAs(tx, input, user);
    const all = await tx.query(wasteZones().where('municipalityId', '==', place.municipalityId));
    const others = all.map((doc) => doc.data()).filter((other) => other.id !== id);
    refuseUnless(others.length < WASTE_LIMITS.zones, 'tooManyZones');
    refuseUnless(
      others.every((other) => other.name !== name),
      'zoneNameTaken',
      'name',
    );
    tx.touch(groups().doc(input.groupId));
    if (zone || !input.copyOf) {
      return tx.set(wasteZones().doc(id), {
        ...place,
        id,
        pickups: [],
        importedAt: 0,
        ...zone,
        name,
      });
    }
    const model = others.find((other) => other.id === input.copyOf);
    refuseUnless(model, 'notFound');
    storeDates(tx, { ...model, id, name }, now);
  }),
);

export const removeWasteKind = residentCall(removeWasteKindCall, (input, { user }) =>
  transact(async (tx) => {
    const { zone } = await readZoneAs(tx, input, user);
    refuseUnless(zone, 'notFound');
    const pickups = zone.pickups.filter(({ kind }) => kind !== input.kind);
    const notes = (zone.notes ?? []).filter(({ kind }) => kind !== input.kind);
    tx.update(wasteZones().doc(zone.id), { pickups, notes });
  }),
);

export const deleteWasteZone = residentCall(deleteWasteZoneCall, (input, { user }) =>
  transact(async (tx) => {
    const { zone } = await readZoneAs(tx, input, user);
    if (zone) tx.delete(wasteZones().doc(zone.id));
  }),
);
