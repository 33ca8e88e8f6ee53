import type { PostForm } from '@/domain/posts/form';
import { i18n } from '@/lib/i18n';
import { importWithRetry } from '@/lib/loading';
import { showToast } from '@/lib/stores/toast';
import { Outbox } from '@/lib/sync/outbox';

export const postOutbox = new Outbox<PostForm>('posts', async (...draft) => {
  const { publishPost } = await importWithRetry(() => import('./publishPost'));
  await publishPost(...draft);
});

export function showDraftKept(draftId: string): void {
  if (postOutbox.find(draftId)?.state === 'unfinished') showToast(i18n.t('composer.keptAsDraft'));
}
