import { randomUUID } from 'node:crypto';
import type { Resident } from '@/dev/demo/resident';
import type { GroupInput } from '@/domain/groups/calls';
import { groupsOfPerson } from '@/functions/src/groups/groupsOfPerson';
import { saveGroup } from '@/functions/src/groups/saveGroup';
import { saveTeam } from '@/functions/src/groups/teams';

export { admit } from '@/dev/demo/members';

/** Founds a club, and returns what was sent, ready to be changed and sent again. */
export async function foundGroup(owner: Resident, fields: Partial<GroupInput> = {}) {
  const id = randomUUID();
  const input: GroupInput = {
    id,
    name: `Club ${id.slice(0, 8)}`,
    kind: 'club',
    description: 'We meet on Tuesdays.',
    joinMode: 'request',
    ...fields,
  };
  await owner.call(saveGroup, input);
  return input;
}

export async function formTeam(
  admin: Resident,
  groupId: string,
  members: Resident[],
  name = `Team ${randomUUID().slice(0, 8)}`,
) {
  const id = randomUUID();
  await admin.call(saveTeam, { id, groupId, name, add: members.map((member) => member.id) });
  return { id, groupId, name };
}

/** The groups that a person's profile shows to a reader. */
export async function groupIdsOn(person: Resident, reader = person) {
  const { groups } = await reader.call(groupsOfPerson, { userId: person.id });
  return groups.map(({ id }) => id).sort();
}
