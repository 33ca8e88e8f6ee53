import type { ReactElement } from 'react';
import { WithGroup } from '@/components/groups/WithGroup';
import { SharingPage } from '@/components/invitations/SharingPage';

export default function InviteScreen(): ReactElement {
  return <WithGroup needs="administer">{(group) => <SharingPage group={group} />}</WithGroup>;
}
