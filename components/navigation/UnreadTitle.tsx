import { useEffect } from 'react';
import { useChatBadge, useNotificationBadge } from '@/hooks/notifications/useBadges';
import { services } from '@/lib/services';

/** Keeps the count in a browser tab's title. It is a component, so that a change redraws nothing else. */
export function UnreadTitle(): null {
  const count = useNotificationBadge() + useChatBadge();
  useEffect(() => {
    const { device } = services();
    device.showUnread?.(count);
    return () => device.showUnread?.(0);
  }, [count]);
  return null;
}
