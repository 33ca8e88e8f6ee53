import type { Option } from '@/components/ui/choice';
import type { User } from '@/domain/accounts/user';
import { roleMay, type Permission } from '@/domain/groups/roles';

export function groupOptions(user: User, permission: Permission): Option<string>[] {
  return Object.entries(user.groups)
    .filter(([, { role }]) => roleMay(role, permission))
    .map(([value, { name }]): Option<string> => ({ value, label: name, icon: 'people-outline' }))
    .sort((one, other) => one.label.localeCompare(other.label));
}
