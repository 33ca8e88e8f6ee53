import type { ReactElement } from 'react';

import { PostPage } from '@/components/posts/PostPage';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { caseIdOf } from '@/domain/moderation/case';
import type { Target } from '@/domain/moderation/report';
import type { Post } from '@/domain/posts/post';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { decisionSource } from '@/lib/api/moderation';

import { HiddenNotice } from './HiddenNotice';

/** A hidden post as its author sees it: without its comments. */
export function HiddenPost({ post }: { post: Post }): ReactElement {
  const target: Target = { targetType: 'post', targetId: post.hiddenWith ?? post.id };
  const decision = useLiveDocument(decisionSource(caseIdOf(target))).data;
  return (
    <ScrollBody>
      <HiddenNotice {...target} isHeld={decision?.outcome === 'held'} />
      <PostPage post={post} />
    </ScrollBody>
  );
}
