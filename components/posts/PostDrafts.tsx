import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftCard } from '@/components/drafts/DraftCard';
import type { Section } from '@/domain/postBase/basePost';
import type { PostForm } from '@/domain/posts/form';
import { sectionOf, type PostType } from '@/domain/posts/post';
import { useDrafts } from '@/hooks/posts/useDrafts';
import { openComposer } from '@/lib/navigation';
import { postOutbox } from '@/lib/outboxes/posts';

interface Scope {
  section?: Section;
  type?: PostType;
  /** Written as this group, or to it. */
  groupId?: string;
  /** An edit of this post. */
  postId?: string;
}

function isIn({ section, type, groupId, postId }: Scope, post: PostForm): boolean {
  return (
    (!section || sectionOf(post.type) === section) &&
    (!postId || post.original?.id === postId) &&
    (!type || post.type === type) &&
    (!groupId || post.authorGroupId === groupId || post.groupIds.includes(groupId))
  );
}

/** What the person has written for a list and is not published yet. */
export function PostDrafts(scope: Scope): ReactElement[] {
  const { t } = useTranslation();
  const { drafts } = useDrafts(postOutbox);
  return drafts
    .filter(({ content }) => isIn(scope, content))
    .map((draft) => (
      <DraftCard
        key={draft.id}
        title={draft.content.title.trim() || t('drafts.untitled')}
        draft={draft}
        outbox={postOutbox}
        onOpen={() => openComposer({ draftId: draft.id })}
      />
    ));
}
