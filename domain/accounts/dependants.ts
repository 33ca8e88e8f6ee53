import { audience } from './audiences';
import type { Dependant, User } from './user';

export const DEPENDANT_LIMITS = { people: 12, firstName: 40, teams: 100 };

/** One member's dependants in a group. The id is the member's. */
export interface Enrolment {
  id: string;
  dependants: Pick<Dependant, 'firstName' | 'teamIds'>[];
}

/** An enrolment opens nothing, and counts only while the parent is in that group or team too. */
export function audiencesOfDependant(parent: User, { groupIds, teamIds }: Dependant): string[] {
  const enrolled = [...groupIds.map(audience.group), ...teamIds.map(audience.team)];
  return enrolled.filter((key) => parent.audiences.includes(key));
}

/** Keeps what the parent is in too. A team brings its group with it. */
export function enrolledWith(parent: User, dependant: Dependant): Dependant {
  const teams = Object.values(parent.teams ?? {}).filter((team) =>
    dependant.teamIds.includes(team.id),
  );
  const wanted = [...dependant.groupIds, ...teams.map(({ groupId }) => groupId)];
  const groupIds = Object.keys(parent.groups).filter((groupId) => wanted.includes(groupId));
  return { ...dependant, groupIds, teamIds: teams.map((team) => team.id) };
}

/** Leaving a group is also leaving its teams. */
export function dependantsAfterLeaving(
  parent: User,
  left: { groupId?: string; teamId?: string },
): Dependant[] {
  const staysInTeam = (teamId: string): boolean =>
    teamId !== left.teamId && parent.teams?.[teamId]?.groupId !== left.groupId;
  return (parent.dependants ?? []).map(({ groupIds, teamIds, ...dependant }) => ({
    ...dependant,
    groupIds: groupIds.filter((groupId) => groupId !== left.groupId),
    teamIds: teamIds.filter(staysInTeam),
  }));
}
