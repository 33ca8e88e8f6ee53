import type { Option } from '@/components/ui/choice';
import type { User } from '@/domain/accounts/user';
import { dotted } from '@/domain/dotted';
import { roleMay, type Permission } from '@/domain/groups/roles';
import type { OwnTeam } from '@/domain/groups/team';

export function groupOptions(user: User, permission: Permission): Option<string>[] {
  return Object.entries(user.groups)
    .filter(([, { role }]) => roleMay(role, permission))
    .map(([value, { name }]): Option<string> => ({ value, label: name, icon: 'people-outline' }))
    .sort((one, other) => one.label.localeCompare(other.label));
}

/** Teams of several groups carry their group's name, since many clubs have a "Committee". */
export function teamOptions(user: User, teams: OwnTeam[]): Option<string>[] {
  const areOfOneGroup = new Set(teams.map(({ groupId }) => groupId)).size === 1;
  return teams.map(({ id, groupId, name }) => ({
    value: id,
    label: dotted(name, !areOfOneGroup && user.groups[groupId]?.name),
  }));
}
