import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportAction } from '@/components/moderation/useReportAction';
import { ActionSheet } from '@/components/ui/ActionSheet';
import type { MenuAction } from '@/components/ui/MenuRow';
import type { Message } from '@/domain/chat/message';
import { useAccount } from '@/hooks/useAccount';
import { copyText } from '@/lib/clipboard';
import { openProfile } from '@/lib/navigation';

import { nameOf } from './wording';

interface Props {
  message: Message;
  visible: boolean;
  onClose: () => void;
}

export function MessageOptions({ message, visible, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { id: messageId, threadId, text } = message;
  const senderId = message.authorUserId ?? '';
  const report = useReportAction({ targetType: 'user', targetId: senderId, threadId, messageId });
  const copy = () => copyText(text);

  const actions: MenuAction[] = [];
  if (text) actions.push({ icon: 'copy-outline', label: t('chat.copy'), onPress: copy });
  if (senderId && senderId !== user.id) {
    const onPress = () => openProfile(senderId);
    actions.push({ icon: 'person-outline', label: t('chat.showProfile'), onPress }, report);
  }
  if (actions.length === 0) return null;
  return (
    <ActionSheet visible={visible} title={nameOf(message)} actions={actions} onClose={onClose} />
  );
}
