import type { Role } from '@/domain/groups/roles';
import { changeMembership } from '@/functions/src/groups/changeMembership';

import type { Resident } from './resident';

/** The person asks to join, and the owner lets them in and gives them the role. */
export async function admit(
  owner: Resident,
  groupId: string,
  person: Resident,
  role: Role = 'member',
): Promise<void> {
  const about = { groupId, userId: person.id };
  await person.call(changeMembership, { groupId, action: 'join' });
  await owner.call(changeMembership, { ...about, action: 'approve' });
  if (role !== 'member') await owner.call(changeMembership, { ...about, action: 'setRole', role });
}
