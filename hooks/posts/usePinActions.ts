import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/constants/ui';
import { isShown } from '@/domain/postBase/basePost';
import { mayPin } from '@/domain/posts/pins';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { pinPost } from '@/lib/api/pins';
import { attempt } from '@/lib/failures';
import { showToast } from '@/lib/stores/toast';

/** Pin or Unpin, for an admin of the post's forum. */
export function usePinActions(post: Post): MenuAction[] {
  const { t } = useTranslation();
  if (!mayPin(useAccount().user, post) || !isShown(post)) return [];

  const pinned = !post.pinnedIn;
  async function toggle(): Promise<void> {
    await pinPost(post.id, pinned);
    showToast(t(pinned ? 'pins.pinned' : 'pins.unpinned'), 'success');
  }
  const label = t(pinned ? 'pins.pin' : 'pins.unpin');
  return [{ icon: 'pin-outline', label, onPress: () => attempt(toggle) }];
}
