import type { PostDocument } from '@/domain/documents';
import { savedInputOf } from '@/domain/posts/edit';
import {
  atPresentHome,
  completedPostForm,
  isForLater,
  postInputOf,
  type PostForm,
} from '@/domain/posts/form';
import { savePost } from '@/lib/api/posts';
import { i18n } from '@/lib/i18n';
import { noteFirstStep } from '@/lib/stores/remembered';
import { currentAccount } from '@/lib/stores/session';
import { showToast } from '@/lib/stores/toast';
import type { Draft } from '@/lib/sync/draft';

export async function publishPost(
  { id, sendId, content: stored }: Draft<PostForm>,
  imageUrls: string[],
  documents: PostDocument[],
): Promise<void> {
  const content = completedPostForm(stored, currentAccount().user, Date.now());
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
