import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostDrafts } from '@/components/posts/PostDrafts';
import { PostPage } from '@/components/posts/PostPage';
import { Banner } from '@/components/ui/Banner';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { isShown } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';

/** A post for someone who manages it without being among its readers, and so sees no comments. */
export function UnlistedPost({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      {isShown(post) ? (
        <Banner
          tone="warm"
          icon="exit-outline"
          title={t('ownThings.leftBehind')}
          hint={t('ownThings.leftBehindHint')}
        />
      ) : (
        <Banner tone="warm" icon="eye-off-outline" title={t('schedule.onlyEditors')} />
      )}
      <PostDrafts postId={post.id} />
      <PostPage post={post} />
    </ScrollBody>
  );
}
