import { refuseUnless } from '@/domain/refusal';
import {
  deleteWasteZoneCall,
  removeWasteKindCall,
  saveWasteZoneCall,
  WASTE_LIMITS,
} from '@/domain/waste/calls';

import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { readZoneAs, wasteZones } from './zones';

export const saveWasteZone = residentCall(saveWasteZoneCall, (input, { user }) =>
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
    tx.set(wasteZones().doc(id), { ...place, id, pickups: [], importedAt: 0, ...zone, name });
  }),
);

export const removeWasteKind = residentCall(removeWasteKindCall, (input, { user }) =>
  transact(async (tx) => {
    const { zone } = await readZoneAs(tx, input, user);
    refuseUnless(zone, 'notFound');
    const pickups = zone.pickups.filter(({ kind }) => kind !== input.kind);
    tx.update(wasteZones().doc(zone.id), { pickups });
  }),
);

export const deleteWasteZone = residentCall(deleteWasteZoneCall, (input, { user }) =>
  transact(async (tx) => {
    const { zone } = await readZoneAs(tx, input, user);
    if (zone) tx.delete(wasteZones().doc(zone.id));
  }),
);
