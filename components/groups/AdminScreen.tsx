import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import type { Group } from '@/domain/groups/group';
import { goBack } from '@/lib/navigation';

import { WithGroup } from './WithGroup';

interface Props {
  title: string;
  children: (group: Group) => ReactElement;
}

/** The frame of a screen for the admins of the group that the route names. */
export function AdminScreen({ title, children }: Props): ReactElement {
  return (
    <WithGroup needs="administer">
      {(group) => (
        <Screen title={title} subtitle={group.name} onBack={goBack}>
          {children(group)}
        </Screen>
      )}
    </WithGroup>
  );
}
