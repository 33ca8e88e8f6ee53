import React, { act } from 'react';
import { create } from 'react-test-renderer';

import NotificationsScreen from '@/app/(resident)/notifications';
import { markNotificationsRead } from '@/lib/api/notifications';

const observers = {};

function source(key) {
  return { key, compare: () => 0, listen: (_, observer) => void (observers[key] = observer) };
}

vi.mock('@/lib/api/notificationList', () => ({ notificationsSource: () => source('all') }));
vi.mock('@/lib/api/notifications', () => ({
  unreadNotificationsSource: () => source('unread'),
  markNotificationsRead: vi.fn(),
}));
vi.mock('@/components/lists/LiveRows', () => ({ LiveRows: 'LiveRows' }));
vi.mock('@/components/notifications/NotificationRow', () => ({ NotificationRow: 'Row' }));
vi.mock('@/components/notifications/PushHint', () => ({ PushHint: 'PushHint' }));
vi.mock('@/components/ui/IconButton', () => ({ IconButton: 'IconButton' }));
vi.mock('@/components/ui/Screen', () => ({ Screen: 'Screen' }));
vi.mock('@/hooks/account/useAccount', () => ({ useAccount: () => ({ user: { id: 'anna' } }) }));
vi.mock('@/lib/failures', () => ({ inBackground: () => {} }));
vi.mock('@/lib/navigation', () => ({ goBack: () => {} }));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-router', () => ({ useIsFocused: () => true }));
// Here JSX becomes calls of React.createElement.
vi.stubGlobal('React', React);
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

test('notifications are marked as read only once their list has arrived', () => {
  const answer = (list) => act(() => observers[list].onPage([{ id: 'comment' }], true));
  act(() => create(React.createElement(NotificationsScreen)));

  answer('unread');
  act(observers.all.onDisconnect);
  expect(markNotificationsRead).not.toHaveBeenCalled();

  answer('all');
  expect(markNotificationsRead.mock.calls).toEqual([['anna', ['comment']]]);
});
