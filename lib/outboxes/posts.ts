import type { PostDocument } from '@/domain/documents';
import { savedInputOf } from '@/domain/posts/edit';
import {
  atPresentHome,
  completedPostForm,
  isBlank,
  isForLater,
  postInputOf,
  type PostForm,
} from '@/domain/posts/form';
import { savePost } from '@/lib/api/posts';
import { showFailure } from '@/lib/failures';
import { i18n } from '@/lib/i18n';
import { noteFirstStep } from '@/lib/stores/firstSteps';
import { currentAccount } from '@/lib/stores/session';
import { showToast } from '@/lib/stores/toast';
import type { Draft, Writing } from '@/lib/sync/draft';
import { Outbox } from '@/lib/sync/outbox';

async function publish(
  { id, sendId, content }: Draft<PostForm>,
  imageUrls: string[],
  documents: PostDocument[],
): Promise<void> {
  const input = postInputOf(id, atPresentHome(content, currentAccount()));
  const base = content.original && savedInputOf(content.original);
  const saved = await savePost({ ...input, sendId, imageUrls, documents, base });
  noteFirstStep('hello');
  if (saved?.hidden) return showToast(i18n.t('decisions.savedHidden'));
  if (isForLater(content, Date.now())) return showToast(i18n.t('schedule.saved'), 'success');
  const wasOut = content.original && content.original.phase !== 'scheduled';
  // The list on screen may not be the one that shows it.
  showToast(i18n.t(wasOut ? 'composer.saved' : 'composer.published'), 'success');
}

export const postOutbox = new Outbox<PostForm>('posts', publish, (stored) =>
  completedPostForm(stored, currentAccount().user, Date.now()),
);

export function showDraftKept(draftId: string): void {
  if (postOutbox.find(draftId)?.state === 'unfinished') showToast(i18n.t('composer.keptAsDraft'));
}

/** Keeps what is being written, unless nothing has been written. */
export function keepPostDraft(writing: Writing<PostForm>): void {
  const hasFiles = writing.pictures.length > 0 || !!writing.documents?.length;
  if (isBlank(writing.content) && !hasFiles) postOutbox.discard(writing.id);
  else postOutbox.keepUnfinished(writing).catch(showFailure);
}
