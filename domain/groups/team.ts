import { refuseUnless } from '../refusal';
import { sortKey } from '../words';
import { GROUP_LIMITS, type TeamInput } from './calls';

/** `teams/{id}`: some of a group's members, with a chat of their own. The whole group reads it. */
export interface Team {
  id: string;
  groupId: string;
  name: string;
  sortKey: string;
  memberIds: string[];
}

/** The team as this save leaves it. */
export function revisedTeam(input: TeamInput, before: Team | undefined): Team {
  const name = input.name ?? before?.name;
  refuseUnless(name, 'required', 'name');
  const everyone = new Set([...(before?.memberIds ?? []), ...(input.add ?? [])]);
  const memberIds = [...everyone].filter((id) => !input.drop?.includes(id));
  refuseUnless(memberIds.length <= GROUP_LIMITS.teamMembers, 'teamFull');
  return {
    id: input.id,
    groupId: input.groupId,
    name,
    sortKey: sortKey(name),
    memberIds,
  };
}
