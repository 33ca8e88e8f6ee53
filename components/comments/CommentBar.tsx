import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageBar } from '@/components/forms/MessageBar';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { COMMENT_LIMITS } from '@/domain/comments/comment';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { useCommentDraft } from '@/hooks/comments/useCommentDraft';
import { commentOutbox } from '@/lib/outboxes/comments';
import { CommentAuthorChoice } from './CommentAuthorChoice';

export function CommentBar({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const draft = useCommentDraft(post.id);
  if (user.suspended) return <HiddenNotice targetType="user" targetId={user.id} />;
  // What was typed before comments were turned off stays within reach.
  if (post.noComments && draft.body === '' && !draft.isEdit) {
    return (
      <Text variant="small" tone="quiet" centered>
        {t('refusals.commentsOff')}
      </Text>
    );
  }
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
      {draft.body !== '' && !draft.isEdit && (
        <CommentAuthorChoice post={post} value={draft.authorGroupId} onChange={draft.writeAs} />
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
