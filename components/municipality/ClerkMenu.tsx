import type { ReactElement } from 'react';
import { EditorMenu } from '@/components/groups/EditorMenu';
import { roleMay } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';

/** A short way to the desk of each official group for which the person writes. */
export function ClerkMenu(): ReactElement[] {
  return Object.entries(useAccount().user.groups)
    .filter(([, { officialFor, role }]) => officialFor && roleMay(role, 'postAsGroup'))
    .map(([id, group]) => <EditorMenu key={id} group={{ ...group, id }} hint={group.name} />);
}
