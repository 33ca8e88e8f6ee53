import { useLocalSearchParams } from 'expo-router';
import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentBar } from '@/components/comments/CommentBar';
import { CommentDrafts } from '@/components/comments/CommentDrafts';
import { CommentList } from '@/components/comments/CommentList';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { HiddenPost } from '@/components/moderation/HiddenPost';
import { RestoreWatch } from '@/components/moderation/RestoreWatch';
import { PostDrafts } from '@/components/posts/PostDrafts';
import { PostOptions } from '@/components/posts/PostOptions';
import { PostPage } from '@/components/posts/PostPage';
import { viewOf } from '@/components/posts/views';
import { UnlistedPost } from '@/components/schedule/UnlistedPost';
import { Screen } from '@/components/ui/Screen';
import { sharesAudience } from '@/domain/accounts/audiences';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { postSource } from '@/lib/api/posts';
import { goBack } from '@/lib/navigation';
import { notePostGone } from '@/lib/stores/gonePosts';

export default function PostScreen(): ReactElement {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const { data: post, ...loading } = useLiveDocument(postSource(postId));
  const isGone = loading.status === 'denied';
  useEffect(() => {
    if (isGone) notePostGone(postId);
  }, [isGone, postId]);
  if (!post) {
    const leftovers = (
      <>
        <CommentDrafts gonePostId={postId} />
        <RestoreWatch postId={postId} onRestored={loading.refresh} />
      </>
    );
    return <PendingScreen title={t('posts.post')} of={loading} leftovers={leftovers} />;
  }
  return <OpenPost post={post} />;
}

/** The page opens with the list's copy of the post, and is not redrawn when the server confirms it. */
const OpenPost = memo(function OpenPost({ post }: { post: Post }): ReactElement {
  // The title and the wording follow the language.
  useTranslation();
  const { user } = useAccount();
  const { heading, name } = viewOf(post.type);
  const isReader = sharesAudience(user.audiences, post.audiences);
  const isHidden = post.status === 'hidden';
  return (
    <Screen
      title={heading?.(post) ?? name()}
      onBack={goBack}
      actions={<PostOptions key={post.type} post={post} />}
      footer={isReader && <CommentBar post={post} />}
    >
      {isHidden && <HiddenPost post={post} />}
      {!isHidden && !isReader && <UnlistedPost post={post} />}
      {isReader && (
        <CommentList
          postId={post.id}
          takesComments={!post.noComments}
          header={
            <>
              <PostDrafts postId={post.id} />
              <PostPage post={post} />
            </>
          }
        />
      )}
    </Screen>
  );
});
