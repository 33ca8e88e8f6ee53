import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthorLine } from '@/components/people/AuthorLine';
import type { Post } from '@/domain/posts/post';

export function PostHeading({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const municipality = post.municipalityName;
  const isLocal = post.visibility === 'municipality';
  return (
    <AuthorLine of={post} place={isLocal ? t('posts.onlyIn', { municipality }) : municipality} />
  );
}
