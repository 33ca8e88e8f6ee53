import { refuseUnless } from '@/domain/refusal';

import { readRegion } from '../accounts/home';
import { transact } from '../core/transaction';
import { groups } from '../groups/collections';
import { restampCopies } from '../groups/restampCopies';

/** Lets a group speak for a municipality of its region, or with null for none. No call does this. */
export function setOfficial(groupId: string, officialFor: string | null): Promise<void> {
  return transact(async (tx) => {
    const group = await tx.get(groups().doc(groupId));
    refuseUnless(group, 'notFound');
    const { municipalityIds } = await readRegion(group.regionId);
    refuseUnless(officialFor === null || municipalityIds.includes(officialFor), 'notYourMunicipality');
    tx.update(groups().doc(groupId), { officialFor });
    restampCopies(tx, group, { ...group, officialFor });
  });
}
