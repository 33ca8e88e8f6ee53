import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { NotificationCategory } from '@/domain/notifications/notification';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { markNotificationsRead, unreadNotificationsSource } from '@/lib/api/notifications';
import { inBackground } from '@/lib/failures';

interface Sight {
  only?: NotificationCategory;
  /** False while the notifications themselves are still on their way. */
  hasLoaded?: boolean;
}

/** Marks all, or one category, as read while the screen is in front, and names what was new. */
export function useReadOnSight({ only, hasLoaded = true }: Sight): string[] {
  const userId = useAccount().user.id;
  const { rows: unread, status } = useLiveList(unreadNotificationsSource(userId));
  const isInSight = useIsFocused() && hasLoaded && status === 'live';

  const [newIds, setNewIds] = useState<string[]>([]);
  const arrivals = unread
    .filter(({ category }) => !only || category === only)
    .map(({ id }) => id)
    .filter((id) => !newIds.includes(id));
  if (isInSight && arrivals.length > 0) setNewIds([...newIds, ...arrivals]);

  // Each is tried once a visit: a refused write brings its rows back as unread.
  const markedCount = useRef(0);
  useEffect(() => {
    const ids = newIds.slice(markedCount.current);
    markedCount.current = newIds.length;
    if (ids.length > 0) inBackground(markNotificationsRead(userId, ids));
  }, [userId, newIds]);

  return newIds;
}
