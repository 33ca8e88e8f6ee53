import NetInfo from '@react-native-community/netinfo';
import * as Notifications from 'expo-notifications';

import { useNetwork } from '@/lib/device/network';
import { notifications } from '@/lib/device/notifications';
import { firebaseSettings, operatorSettings } from '@/lib/settings';

test('only a network known to be down counts as offline, and nobody is pinged', () => {
  const [report] = NetInfo.addEventListener.mock.lastCall;
  const seen = [null, false, true].map((isConnected) => {
    report({ isConnected, isInternetReachable: false });
    return useNetwork.getState().online;
  });
  expect(seen).toEqual([true, false, true]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['unasked', { status: 'denied', granted: false, canAskAgain: true }],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }],
])('the notification permission reads as %s', async (state, answer) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await notifications.permission()).toBe(state);
});

test('tapped notifications report their links, the one that started the app first', () => {
  const tapOn = (data) => ({ notification: { request: { content: { data } } } });
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn({ link: '/post/1' }));
  const links = [];
  notifications.onTap((link) => links.push(link));

  const [report] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  report(tapOn(null));
  report(tapOn({ link: '/post/2' }));
  expect(links).toEqual(['/post/1', '/post/2']);
});

test('a build without settings says which ones it lacks', () => {
  expect(firebaseSettings).toThrow('TILIA_FIREBASE_API_KEY and TILIA_FIREBASE_PROJECT_ID');
  expect(operatorSettings).toThrow('TILIA_OPERATOR_NAME and TILIA_OPERATOR_CONTACT');
});
