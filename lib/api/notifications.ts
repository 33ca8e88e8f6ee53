import type { Notification, NotificationPrefs } from '@/domain/notifications/notification';
import type { PushDevice } from '@/domain/services';
import type { Identified, Source } from '@/lib/sync/source';

import { call, request } from './call';
import { documentSource, listSource, MAX_COUNTED, orderedBy } from './sources';

export const notificationsOf = (userId: string): string => `users/${userId}/notifications`;

type Unread = Pick<Notification, 'id' | 'category' | 'createdAt'>;

export function unreadNotificationsSource(userId: string): Source<Unread> {
  return listSource<Unread>({
    collection: notificationsOf(userId),
    filters: [['read', '==', false]],
    order: orderedBy('createdAt', 'desc'),
    pageSize: MAX_COUNTED,
  });
}

export function markNotificationsRead(userId: string, ids: string[]): Promise<void> {
  return request(({ writeBatch, firestore, documentAt }) => {
    const batch = writeBatch(firestore);
    ids.forEach((id) => batch.update(documentAt(notificationsOf(userId), id), { read: true }));
    return batch.commit();
  });
}

export function notificationPrefsSource(
  userId: string,
): Source<Partial<NotificationPrefs> & Identified> {
  return documentSource<Partial<NotificationPrefs>>('notificationPrefs', userId);
}

export function saveNotificationPrefs(
  userId: string,
  changes: Partial<NotificationPrefs>,
): Promise<void> {
  return request(({ setDoc, documentAt }) =>
    setDoc(documentAt('notificationPrefs', userId), changes, { merge: true }),
  );
}

export function registerPushToken(device: PushDevice): Promise<void> {
  return call('registerPushToken', device);
}

export function removePushToken(token: string): Promise<void> {
  return call('removePushToken', { token });
}
