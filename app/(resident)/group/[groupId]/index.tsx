import type { ReactElement } from 'react';

import { GroupPage } from '@/components/groups/GroupPage';
import { WithGroup } from '@/components/groups/WithGroup';

export default function GroupScreen(): ReactElement {
  return <WithGroup>{(group) => <GroupPage group={group} />}</WithGroup>;
}
