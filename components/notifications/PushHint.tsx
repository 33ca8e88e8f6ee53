import { useEffect, type ReactElement } from 'react';

import { PermissionHint } from '@/components/device/PermissionHint';
import { askForNotifications, usePushPermission } from '@/lib/push';
import { AlertsOffHint } from './AlertPermission';

/** Asks for the permission to notify, and shows the way to the phone's settings after a no. */
export function PushHint(): ReactElement | null {
  const { state } = usePushPermission();
  useEffect(() => askForNotifications(), []);
  if (state === 'postponed') return <AlertsOffHint />;
  return state === 'refused' ? <PermissionHint about="notifications" /> : null;
}
