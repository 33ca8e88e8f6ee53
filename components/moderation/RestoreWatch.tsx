import { useEffect } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { postIfVisibleSource } from '@/lib/api/moderation';

interface Props {
  postId: string;
  onRestored: () => void;
}

/** The listener on a post ends for good when the post is hidden, while one on a query goes on. */
export function RestoreWatch({ postId, onRestored }: Props): null {
  const { rows, status } = useLiveList(postIfVisibleSource(useAccount().user, postId));
  const isVisible = status === 'live' && rows.length > 0;
  useEffect(() => {
    if (isVisible) onRestored();
  }, [isVisible, onRestored]);
  return null;
}
