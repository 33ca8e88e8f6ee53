import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSheet } from '@/components/forms/TextSheet';
import { messageForm } from '@/domain/chat/calls';
import { MESSAGE_LIMITS, type Message } from '@/domain/chat/message';
import { editMessage } from '@/lib/api/chat';

export function EditMessageSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextSheet
      multiline
      title={t('posts.edit')}
      label={t('chat.text')}
      limit={MESSAGE_LIMITS.text}
      schema={messageForm}
      value={message.text}
      onSave={(text) => editMessage(message.id, text)}
      onClose={onClose}
    />
  );
}
