import { refuseUnless } from '../refusal';
import { sortKey } from '../words';
import type { TeamInput } from './calls';
import { GROUP_LIMITS } from './group';

/** `teams/{id}`: some of a group's members, with a chat and posts of their own. The whole group reads it. */
export interface Team {
  id: string;
  groupId: string;
  name: string;
  sortKey: string;
  memberIds: string[];
}

/** An entry of `user.teams`. */
export type OwnTeam = Pick<Team, 'id' | 'groupId' | 'name'>;

/** The person's teams by name: all of them, or those in one group. */
export function ownTeams(user: { teams?: Record<string, OwnTeam> }, groupId?: string): OwnTeam[] {
  return Object.values(user.teams ?? {})
    .filter((team) => !groupId || team.groupId === groupId)
    .sort((one, other) => one.name.localeCompare(other.name));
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
