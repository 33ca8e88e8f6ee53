import { type Enrolment } from '@/domain/accounts/dependants';
import type { Dependant, User } from '@/domain/accounts/user';
import { mayInGroup } from '@/domain/groups/roles';
import type { Source } from '@/lib/sync/source';
import { call } from './call';
import { callSource } from './callSource';

export function saveDependant(dependant: Dependant): Promise<void> {
  return call('saveDependant', dependant);
}

export function removeDependant(id: string): Promise<void> {
  return call('removeDependant', { id });
}

/** Empty, and without a request, for all but the group's admins. */
export function enrolmentsSource(user: User, groupId: string): Source<Enrolment> {
  const isAdmin = mayInGroup(user, groupId, 'administer');
  const ask = async (): Promise<Enrolment[]> =>
    isAdmin ? (await call('listEnrolments', { groupId })).enrolments : [];
  return callSource(`enrolments ${groupId} ${isAdmin}`, ask, () => 0);
}
