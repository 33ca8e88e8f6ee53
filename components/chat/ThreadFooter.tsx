import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { UnlessBlocked } from '@/components/people/UnlessBlocked';
import { Banner } from '@/components/ui/Banner';
import { partnerIn, type Thread } from '@/domain/chat/thread';
import { useAccount } from '@/hooks/account/useAccount';
import { nameOf } from '@/lib/i18n/names';
import { MessageField } from './MessageField';

interface Props {
  thread: Thread;
  /** The post that the person came to write about. */
  postId?: string;
}

/** The field to write in, or the reason why there is none. */
export function ThreadFooter({ thread, postId }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const partner = partnerIn(thread, user.id);
  const field = <MessageField threadId={thread.id} postId={postId} />;

  if (user.suspended) return <HiddenNotice targetType="user" targetId={user.id} />;
  if (!partner) return field;
  if (!partner.authorUserId) {
    return <Banner tone="neutral" icon="leaf-outline" title={t('chat.partnerGone')} />;
  }
  return (
    <UnlessBlocked userId={partner.authorUserId} name={nameOf(partner)}>
      {field}
    </UnlessBlocked>
  );
}
