import { decodeNotification } from '@/domain/notifications/noticeText';
import type { Notification, NotificationPrefs } from '@/domain/notifications/notification';
import type { PushDevice } from '@/domain/services';
import type { Identified, Source } from '@/lib/sync/source';

import { call, request } from './call';
import {
  asStored,
  documentSource,
  listSource,
  MAX_COUNTED,
  orderedBy,
  type ListDescription,
} from './sources';

const notificationsOf = (userId: string): string => `users/${userId}/notifications`;

const NEWEST_FIRST = orderedBy('createdAt', 'desc');

const decode: ListDescription<Notification>['decode'] = (snapshot) =>
  decodeNotification(asStored(snapshot));

export function notificationsSource(userId: string): Source<Notification> {
  return listSource({ collection: notificationsOf(userId), order: NEWEST_FIRST, decode });
}

export function unreadNotificationsSource(userId: string): Source<Notification> {
  return listSource({
    collection: notificationsOf(userId),
    filters: [['read', '==', false]],
    order: NEWEST_FIRST,
    pageSize: MAX_COUNTED,
    decode,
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
