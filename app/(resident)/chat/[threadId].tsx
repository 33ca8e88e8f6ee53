import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Conversation } from '@/components/chat/Conversation';
import { MessageDrafts } from '@/components/chat/MessageDrafts';
import { ThreadFooter } from '@/components/chat/ThreadFooter';
import { ThreadOptions } from '@/components/chat/ThreadOptions';
import { ThreadTopic } from '@/components/chat/ThreadTopic';
import { EnquiryStatus } from '@/components/inbox/EnquiryStatus';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { Screen } from '@/components/ui/Screen';
import { isMuted } from '@/domain/chat/chatState';
import { isEnquiry } from '@/domain/chat/enquiry';
import { partnerIn } from '@/domain/chat/thread';
import { dotted } from '@/domain/dotted';
import { useAccount } from '@/hooks/account/useAccount';
import { useChatState } from '@/hooks/chat/useChatState';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { threadSource } from '@/lib/api/chat';
import { kindOf, titleOf } from '@/lib/i18n/chat';
import { guestLabel } from '@/lib/i18n/names';
import { goBack } from '@/lib/navigation';

export default function ThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { threadId, about } = useLocalSearchParams<{ threadId: string; about?: string }>();
  const muted = isMuted(threadId, useChatState());
  const { data: thread, ...loading } = useLiveDocument(threadSource(threadId));
  if (!thread) {
    const drafts = <MessageDrafts goneThreadId={threadId} />;
    return <PendingScreen title={t('chat.title')} of={loading} leftovers={drafts} />;
  }

  const kind = kindOf(thread, user);
  const postId = thread.kind === 'direct' ? about : undefined;
  const topicId = postId ?? thread.postId;
  return (
    <Screen
      title={titleOf(thread, user)}
      subtitle={dotted(kind, guestLabel(partnerIn(thread, user.id)), muted && t('chat.muted'))}
      onBack={goBack}
      actions={<ThreadOptions thread={thread} muted={muted} />}
      footer={<ThreadFooter thread={thread} postId={postId} />}
    >
      {isEnquiry(thread) && <EnquiryStatus enquiry={thread} />}
      {topicId !== null && <ThreadTopic postId={topicId} />}
      <Conversation key={thread.id} thread={thread} />
    </Screen>
  );
}
