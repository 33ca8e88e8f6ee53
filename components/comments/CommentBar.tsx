import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MessageBar } from '@/components/forms/MessageBar';
import { Banner } from '@/components/ui/Banner';
import { COMMENT_LIMITS } from '@/domain/comments/comment';
import { tellFailure } from '@/lib/failures';
import { newId } from '@/lib/ids';
import { commentBeingTyped, commentOutbox } from '@/lib/outboxes/comments';

export function CommentBar({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const draft = useStore(commentOutbox.store, () => commentBeingTyped(postId));

  function type(body: string): void {
    const id = draft?.id ?? newId();
    const content = { ...draft?.content, postId, body };
    if (body === '' && !content.isEdit) commentOutbox.discard(id);
    else commentOutbox.keepUnfinished({ id, content, pictures: [] }).catch(tellFailure);
  }

  return (
    <>
      {draft?.content.isEdit && (
        <Banner
          tone="primary"
          icon="create-outline"
          title={t('comments.editing')}
          action={{ label: t('drafts.discard'), onPress: () => commentOutbox.discard(draft.id) }}
        />
      )}
      <MessageBar
        label={t('comments.write')}
        value={draft?.content.body ?? ''}
        limit={COMMENT_LIMITS.body}
        onChangeText={type}
        onSend={() => draft && commentOutbox.submit(draft).catch(tellFailure)}
      />
    </>
  );
}
