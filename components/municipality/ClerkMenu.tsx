import type { ReactElement } from 'react';
import { EditorMenu } from '@/components/groups/EditorMenu';
import { groupsSpokenFor } from '@/domain/groups/group';
import { useAccount } from '@/hooks/account/useAccount';

/** A short way to the desk of each official group for which the person writes. */
export function ClerkMenu(): ReactElement[] {
  return groupsSpokenFor(useAccount().user.groups).map((group) => (
    <EditorMenu key={group.id} group={group} hint={group.name} />
  ));
}
