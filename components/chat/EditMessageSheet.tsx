import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { MESSAGE_LIMITS, messageForm, type Message } from '@/domain/chat/message';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { editMessage } from '@/lib/api/chat';
import { mayDiscardChanges } from '@/lib/stores/dialog';

export function EditMessageSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { control, submit, busy } = useServerForm(messageForm, { text: message.text }, ({ text }) =>
    editMessage(message.id, text).then(onClose),
  );
  const isChanged = useWatch({ control, name: 'text' }) !== message.text;

  async function close(): Promise<void> {
    if (!isChanged || (await mayDiscardChanges())) onClose();
  }

  return (
    <Sheet visible title={t('posts.edit')} onClose={close}>
      <FormText
        control={control}
        name="text"
        label={t('chat.message')}
        limit={MESSAGE_LIMITS.text}
        multiline
      />
      <Button label={t('composer.save')} busy={busy} onPress={submit} />
    </Sheet>
  );
}
