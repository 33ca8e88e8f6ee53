import type { ReactElement } from 'react';
import { GroupEditor } from '@/components/groups/GroupEditor';
import { WithGroup } from '@/components/groups/WithGroup';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';

export default function EditGroupScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <WithGroup needs="administer">
      {(group) => <GroupEditor group={group} onSaved={closeScreen} />}
    </WithGroup>
  );
}
