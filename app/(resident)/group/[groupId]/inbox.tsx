import type { ReactElement } from 'react';
import { WithGroup } from '@/components/groups/WithGroup';
import { Inbox } from '@/components/inbox/Inbox';

export default function InboxScreen(): ReactElement {
  return <WithGroup needs="postAsGroup">{(group) => <Inbox group={group} />}</WithGroup>;
}
