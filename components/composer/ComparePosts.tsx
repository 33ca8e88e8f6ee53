import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VersionChoice } from '@/components/forms/VersionChoice';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { mergedPost } from '@/domain/posts/edit';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import type { SubmissionStep } from '@/hooks/posts/useSubmission';
import { postSource } from '@/lib/api/posts';
import { rebased, versionsOf } from '@/lib/outboxes/postEdits';
import { describePostField } from './describeField';

export function ComparePosts({ writing, onDone, onBack, busy }: SubmissionStep): ReactElement {
  const { t } = useTranslation();
  const { data: post, ...loading } = useLiveDocument(postSource(writing.id));
  if (!post || post.type === 'unknown')
    return <PendingScreen title={t('edits.title')} of={loading} />;
  return (
    <VersionChoice
      versions={versionsOf(writing, post)}
      mergeVersions={mergedPost}
      describeField={(name, version) => describePostField(name, version, post)}
      onChoose={(merged) => onDone(rebased(writing, post, merged))}
      onBack={onBack}
      busy={busy}
    />
  );
}
