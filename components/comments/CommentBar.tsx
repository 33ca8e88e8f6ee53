import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageBar } from '@/components/forms/MessageBar';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { Banner } from '@/components/ui/Banner';
import { COMMENT_LIMITS } from '@/domain/comments/comment';
import { useAccount } from '@/hooks/account/useAccount';
import { useCommentDraft } from '@/hooks/comments/useCommentDraft';
import { commentOutbox } from '@/lib/outboxes/comments';

export function CommentBar({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const draft = useCommentDraft(postId);
  if (user.suspended) return <HiddenNotice targetType="user" targetId={user.id} />;
  return (
    <>
      {draft.isEdit && (
        <Banner
          tone="primary"
          icon="create-outline"
          title={t('comments.editing')}
          action={
            draft.isReopened
              ? { label: t('kit.cancel'), onPress: commentOutbox.putBack }
              : { label: t('drafts.discard'), onPress: draft.discard }
          }
        />
      )}
      <MessageBar
        label={t('comments.write')}
        value={draft.body}
        limit={COMMENT_LIMITS.body}
        onChangeText={draft.type}
        onSend={draft.send}
      />
    </>
  );
}
