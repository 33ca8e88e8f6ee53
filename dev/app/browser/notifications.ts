import type { DeviceNotifications, PermissionState } from '@/lib/device/types';
import { onSystemEvent } from './events';

/** Asking grants the permission, unless this entry of localStorage already says `refused`. */
const PERMISSION_KEY = 'tilia:notifications';

/** A link in this entry of sessionStorage is the tap that starts the app on the next reload. */
const STARTING_TAP_KEY = 'tilia:startingTap';

function permission(): Promise<PermissionState> {
  return Promise.resolve((localStorage.getItem(PERMISSION_KEY) ?? 'unasked') as PermissionState);
}

export const notifications: DeviceNotifications = {
  setChannels: () => Promise.resolve(),
  permission,
  async askPermission() {
    if ((await permission()) === 'unasked') localStorage.setItem(PERMISSION_KEY, 'granted');
    return permission();
  },
  onTap(listener) {
    const startingTap = sessionStorage.getItem(STARTING_TAP_KEY);
    sessionStorage.removeItem(STARTING_TAP_KEY);
    if (startingTap) listener(startingTap);
    return onSystemEvent('tilia:tap', listener);
  },
};
