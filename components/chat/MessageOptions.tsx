import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Text } from '@/components/ui/Text';
import type { MenuAction } from '@/constants/ui';
import { useAccount } from '@/hooks/account/useAccount';
import { useMessageDraft } from '@/hooks/chat/useMessageDraft';
import type { ShownMessage } from '@/hooks/chat/useMessages';
import { useReportActions } from '@/hooks/moderation/useReportActions';
import { retractMessage } from '@/lib/api/chat';
import { attemptIfSure } from '@/lib/failures';
import { wordsOf } from '@/lib/i18n/chat';
import { nameOf } from '@/lib/i18n/names';
import { openPost, openProfile } from '@/lib/navigation';
import { messageOutbox } from '@/lib/outboxes/messages';
import { copyText } from '@/lib/share';
import { EditMessageSheet } from './EditMessageSheet';
import { ReactionChoice } from './Reactions';

interface Props {
  message: ShownMessage;
  visible: boolean;
  onClose: () => void;
}

export function MessageOptions({ message, visible, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { id: messageId, threadId, text, postId } = message;
  const senderId = message.authorUserId ?? '';
  const reporting = useReportActions({
    targetType: 'user',
    targetId: senderId,
    threadId,
    messageId,
  });
  const { replyTo } = useMessageDraft(threadId);
  const [isEditing, setEditing] = useState(false);
  const isLive = !message.draft && !message.hidden && !message.deleted;

  const copy = () => copyText(text);

  const actions: MenuAction[] = [];
  // VoiceOver takes the library's bubble as a whole, and cannot reach the button inside it.
  if (message.draft?.refusal) {
    const onPress = () => messageOutbox.retry(messageId);
    actions.push({ icon: 'refresh', label: t('kit.retry'), onPress });
  }
  if (isLive)
    actions.push({
      icon: 'arrow-undo-outline',
      label: t('chat.reply'),
      onPress: () => replyTo(message),
    });
  if (text) actions.push({ icon: 'copy-outline', label: t('chat.copy'), onPress: copy });
  if (postId) {
    const onPress = () => openPost(postId);
    actions.push({ icon: 'newspaper-outline', label: t('chat.showPost'), onPress });
  }
  if (senderId && senderId !== user.id) {
    const onPress = () => openProfile(senderId);
    actions.push({ icon: 'person-outline', label: t('chat.showProfile'), onPress });
    if (!message.hidden) actions.push(...reporting);
  }
  if (isLive && senderId === user.id) {
    const label = t('chat.retract');
    const question = {
      title: t('chat.retractQuestion'),
      message: t('comments.deleteWarning'),
      confirmLabel: label,
      destructive: true,
    };
    actions.push(
      { icon: 'create-outline', label: t('posts.edit'), onPress: () => setEditing(true) },
      {
        icon: 'trash-outline',
        tone: 'danger',
        label,
        onPress: () => attemptIfSure(question, () => retractMessage(messageId)),
      },
    );
  }
  if (isEditing) return <EditMessageSheet message={message} onClose={() => setEditing(false)} />;
  if (actions.length === 0) return null;
  return (
    <ActionSheet visible={visible} title={nameOf(message)} actions={actions} onClose={onClose}>
      <Text tone="quiet" numberOfLines={2}>
        {wordsOf(message)}
      </Text>
      {isLive && <ReactionChoice message={message} onChosen={onClose} />}
    </ActionSheet>
  );
}
