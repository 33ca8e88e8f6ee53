import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { DeviceNotifications } from '@/lib/device/types';

const silent: DeviceNotifications = {
  setChannels: () => Promise.resolve(),
  permission: () => Promise.resolve('granted'),
  askPermission: () => Promise.resolve('granted'),
  onTap: () => () => {},
};

/** The real ones, except in Expo Go on Android, where importing expo-notifications throws. */
export function loadNotifications(): DeviceNotifications {
  if (Platform.OS === 'android' && isRunningInExpoGo()) return silent;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const real = require('@/lib/device/notifications') as { notifications: DeviceNotifications };
  return real.notifications;
}
