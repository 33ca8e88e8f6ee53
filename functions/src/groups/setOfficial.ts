import { ownGroupOf } from '@/domain/groups/group';
import { rolesThatMay } from '@/domain/groups/roles';
import { refuseUnless } from '@/domain/refusal';
import { groups } from '../core/collections';
import { membersInRoles } from '../core/memberships';
import { transact } from '../core/transaction';
import { endAlertsOf } from '../news/alerts';
import { readRegion } from '../regions/lookUp';
import { setOwnGroup } from './ownGroups';
import { restampCopies } from './restampCopies';

/** Lets a group speak for a municipality of its region, or with null for none. No call does this. */
export function setOfficial(
  groupId: string,
  officialFor: string | null,
  now = Date.now(),
): Promise<void> {
  return transact(async (tx) => {
    const group = await tx.get(groups().doc(groupId));
    refuseUnless(group, 'notFound');
    const { municipalityIds } = await readRegion(group.regionId);
    refuseUnless(
      officialFor === null || municipalityIds.includes(officialFor),
      'notYourMunicipality',
    );
    tx.update(groups().doc(groupId), { officialFor });
    const changed = { ...group, officialFor };
    restampCopies(tx, group, changed);
    if (officialFor !== group.officialFor) await endAlertsOf(tx, groupId, now);
    // Those who write as the group gain or lose the right to alert at once, not with a job.
    for (const editor of await tx.query(membersInRoles(groupId, rolesThatMay('postAsGroup')))) {
      const { userId, role } = editor.data();
      await setOwnGroup(tx, userId, groupId, ownGroupOf(changed, role));
    }
  });
}
