import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageBar } from '@/components/forms/MessageBar';
import { ChosenPicture } from '@/components/pictures/ChosenPicture';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { MESSAGE_LIMITS } from '@/domain/chat/message';
import { useMessageDraft } from '@/hooks/chat/useMessageDraft';
import { useDroppedPictures, usePicturePicker } from '@/hooks/pictures/usePicturePicker';
import { Quote } from './Quote';

interface Props {
  threadId: string;
  postId?: string;
}

export function MessageField({ threadId, postId }: Props): ReactElement {
  const { t } = useTranslation();
  const draft = useMessageDraft(threadId, postId);
  const picker = usePicturePicker(draft.attach);
  useDroppedPictures(picker, 1);

  return (
    <>
      {draft.quote && (
        <Row>
          <Quote quote={draft.quote} />
          <IconButton
            icon="close"
            label={t('chat.dropQuote')}
            onPress={() => draft.replyTo(null)}
          />
        </Row>
      )}
      {draft.picture && (
        <ChosenPicture picture={draft.picture} number={1} onRemove={draft.detach} />
      )}
      <MessageBar
        label={t('chat.write')}
        value={draft.text}
        limit={MESSAGE_LIMITS.text}
        mayBeEmpty={draft.picture !== undefined}
        onChangeText={draft.type}
        onSend={draft.send}
        leading={
          picker.isAvailable && (
            <IconButton
              icon="image-outline"
              label={t('chat.addPhoto')}
              disabled={picker.busy}
              onPress={() => picker.pick(1)}
            />
          )
        }
      />
    </>
  );
}
