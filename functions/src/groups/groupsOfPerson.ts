import { livesIn } from '@/domain/accounts/user';
import { groupsOfPersonCall } from '@/domain/groups/calls';
import type { Group } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { residentCall } from '../core/callable';
import { groups, profiles, users } from '../core/collections';
import { transact } from '../core/transaction';

/** A call, not a field of the profile: the answer differs by reader, and rules cannot hide a field. */
export const groupsOfPerson = residentCall(
  groupsOfPersonCall,
  ({ userId }, { user: reader }) =>
    transact(async (tx) => {
      const [person, profile] = await Promise.all([
        tx.get(users().doc(userId)),
        tx.get(profiles().doc(userId)),
      ]);
      if (!person || !profile) return { groups: [] };

      const isShared = (groupId: string): boolean => mayInGroup(reader, groupId, 'takePart');
      const showsOpenGroups = !profile.directoryOptOut && livesIn(reader, profile.regionId);
      const ids = Object.keys(person.groups).filter((id) => showsOpenGroups || isShared(id));
      const found = await tx.getAll(ids.map((id) => groups().doc(id)));
      const isOpen = ({ joinMode, regionId }: Group): boolean =>
        joinMode === 'open' && livesIn(reader, regionId);
      return {
        groups: found
          .filter((group) => group !== undefined)
          .filter((group) => isShared(group.id) || isOpen(group)),
      };
    }),
  { whileSuspended: true },
);
