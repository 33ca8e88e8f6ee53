import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { GroupEditor } from '@/components/groups/GroupEditor';
import { groupLink } from '@/domain/groups/group';

export default function NewGroupScreen(): ReactElement {
  return <GroupEditor onSaved={(groupId) => router.replace(groupLink(groupId))} />;
}
