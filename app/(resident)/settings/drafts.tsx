import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageDrafts } from '@/components/chat/MessageDrafts';
import { CommentDrafts } from '@/components/comments/CommentDrafts';
import { DamageDrafts } from '@/components/inbox/DamageDrafts';
import { PostDrafts } from '@/components/posts/PostDrafts';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useDraftCount } from '@/hooks/posts/useDrafts';
import { goBack } from '@/lib/navigation';

export default function DraftsScreen(): ReactElement {
  const { t } = useTranslation();
  const count = useDraftCount();
  return (
    <Screen title={t('drafts.title')} onBack={goBack}>
      <ScrollBody>
        <PostDrafts />
        <CommentDrafts />
        <MessageDrafts />
        <DamageDrafts />
        {count === 0 && (
          <EmptyState
            icon="document-text-outline"
            title={t('drafts.empty')}
            hint={t('drafts.emptyHint')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
