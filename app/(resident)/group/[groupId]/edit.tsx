import type { ReactElement } from 'react';

import { GroupEditor } from '@/components/groups/GroupEditor';
import { WithGroup } from '@/components/groups/WithGroup';
import { goBack } from '@/lib/navigation';

export default function EditGroupScreen(): ReactElement {
  return (
    <WithGroup needs="administer">
      {(group) => <GroupEditor group={group} onSaved={goBack} />}
    </WithGroup>
  );
}
