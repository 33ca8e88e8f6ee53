import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/constants/ui';
import { isGuest } from '@/domain/accounts/user';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { bookmarkSource, setBookmark } from '@/lib/api/bookmarks';
import { attempt } from '@/lib/failures';
import { showToast } from '@/lib/stores/toast';
import { holdListLast } from '@/lib/sync/lists';

export function useBookmarkActions(post: Post): MenuAction[] {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isSaved =
    useLiveDocument(bookmarkSource(user.id, post.id), holdListLast).data !== undefined;
  if (post.status === 'hidden') return [];

  async function onPress(): Promise<void> {
    const worked = await attempt(() => setBookmark(user.id, post.id, !isSaved));
    const tab = t(isGuest(user) ? 'groups.title' : 'tabs.village');
    if (worked) showToast(isSaved ? t('ownThings.unsaved') : t('ownThings.savedNote', { tab }));
  }
  const label = t(isSaved ? 'ownThings.unsave' : 'ownThings.save');
  return [{ icon: isSaved ? 'bookmark' : 'bookmark-outline', label, onPress }];
}
