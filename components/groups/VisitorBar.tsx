import type { ReactElement } from 'react';
import { MessageButton } from '@/components/chat/MessageButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { TabProps } from '@/constants/groupTabs';
import { livesIn } from '@/domain/accounts/user';
import { servesThePublic } from '@/domain/groups/group';
import { useAccount } from '@/hooks/account/useAccount';
import { FollowButton } from './FollowButton';
import { JoinBar } from './JoinBar';

/** For someone who is no member. People come to a club to join it, and to a shop or office to ask. */
export function VisitorBar({ group, tab }: TabProps): ReactElement {
  const { user } = useAccount();
  if (!livesIn(user, group.regionId)) return <JoinBar group={group} />;
  const isToJoin = !servesThePublic(group.kind);
  return (
    <>
      <ButtonRow>
        <MessageButton groupId={group.id} variant={isToJoin ? 'secondary' : 'primary'} />
        <FollowButton groupId={group.id} />
      </ButtonRow>
      {(isToJoin || tab === 'portrait') && <JoinBar quiet={!isToJoin} group={group} />}
    </>
  );
}
