import { randomUUID } from 'node:crypto';
import type { Resident } from '@/dev/demo/resident';
import { users } from '@/functions/src/core/collections';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { saveWasteZone } from '@/functions/src/waste/manageZones';
import { foundGroup } from './groups';

/** Founds an official group with an empty zone, and returns what calls name that zone by. */
export async function foundZone(clerk: Resident, municipalityId: string, name = 'Old town') {
  const { id: groupId } = await foundGroup(clerk, { kind: 'institution' });
  await setOfficial(groupId, municipalityId);
  const zone = { groupId, zoneId: randomUUID() };
  await clerk.call(saveWasteZone, { ...zone, name });
  return zone;
}

export function chooseZone(person: Resident, zoneId: string, mutedKinds: string[] = []) {
  return users().doc(person.id).update({ waste: { zoneId, mutedKinds } });
}
