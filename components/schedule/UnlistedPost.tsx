import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostDrafts } from '@/components/posts/PostDrafts';
import { PostPage } from '@/components/posts/PostPage';
import { Banner } from '@/components/ui/Banner';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Post } from '@/domain/posts/post';

/** A scheduled or ended post as its editors see it. */
export function UnlistedPost({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <Banner tone="warm" icon="eye-off-outline" title={t('schedule.onlyEditors')} />
      <PostDrafts postId={post.id} />
      <PostPage post={post} />
    </ScrollBody>
  );
}
