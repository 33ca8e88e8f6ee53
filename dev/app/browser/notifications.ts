import type { DeviceNotifications, PermissionState } from '@/lib/device/types';

import { onSystemEvent } from './events';

/** Asking grants the permission, unless this entry of localStorage already says `refused`. */
const PERMISSION_KEY = 'tilia:notifications';

function permission(): Promise<PermissionState> {
  return Promise.resolve((localStorage.getItem(PERMISSION_KEY) ?? 'unasked') as PermissionState);
}

export const notifications: DeviceNotifications = {
  permission,
  async askPermission() {
    if ((await permission()) === 'unasked') localStorage.setItem(PERMISSION_KEY, 'granted');
    return permission();
  },
  onTap: (listener) => onSystemEvent('tilia:tap', listener),
};
