import type { ReactElement } from 'react';

import { MessageButton } from '@/components/chat/MessageButton';

import { JoinBar } from './JoinBar';
import type { TabProps } from './tabs';

/** People come to a club to join it, but to a business as its customers. */
export function VisitorBar({ group, tab }: TabProps): ReactElement {
  if (group.kind !== 'business') return <JoinBar group={group} />;
  if (tab === 'posts' && group.contactUserId) return <MessageButton userId={group.contactUserId} />;
  return <JoinBar quiet group={group} />;
}
