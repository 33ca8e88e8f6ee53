import type { Role } from '@/domain/groups/roles';

import type { Transaction } from '../core/transaction';
import { membersInRoles } from './collections';

/** Those who hold a role, beginning with whoever has been a member longest. */
export async function idsBySeniority(
  tx: Transaction,
  groupId: string,
  role: Role,
): Promise<string[]> {
  const holders = await tx.query(membersInRoles(groupId, [role]));
  return holders
    .map((holder) => holder.data())
    .sort((one, other) => one.since - other.since)
    .map(({ userId }) => userId);
}
