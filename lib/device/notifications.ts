import * as Notifications from 'expo-notifications';

import type { DeviceNotifications, PermissionState } from './types';

function stateOf(answer: Notifications.NotificationPermissionsStatus): PermissionState {
  if (answer.granted) return 'granted';
  // Android reports "denied" before it has ever asked, so the status cannot tell the two apart.
  return answer.canAskAgain ? 'unasked' : 'refused';
}

export const notifications: DeviceNotifications = {
  async setChannels(names) {
    const { AndroidImportance, setNotificationChannelAsync } = Notifications;
    await Promise.all([
      setNotificationChannelAsync('alerts', {
        name: names.alerts,
        importance: AndroidImportance.HIGH,
        enableVibrate: true,
      }),
      setNotificationChannelAsync('default', {
        name: names.default,
        importance: AndroidImportance.DEFAULT,
      }),
    ]);
  },

  permission: async () => stateOf(await Notifications.getPermissionsAsync()),

  async askPermission() {
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'refused';
  },

  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      // Or the next listener would take this tap for the one that started the app.
      Notifications.clearLastNotificationResponse();
      listener(link);
    }

    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
