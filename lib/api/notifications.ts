import { setDoc, writeBatch } from 'firebase/firestore';

import { registerPushTokenCall, removePushTokenCall } from '@/domain/notifications/calls';
import { decodeNotification } from '@/domain/notifications/noticeText';
import type { Notification, NotificationPrefs } from '@/domain/notifications/notification';
import type { PushDevice } from '@/domain/services';
import { services } from '@/lib/services';
import type { Identified, Source } from '@/lib/sync/source';

import { answerTo, call } from './call';
import { asStored, documentAt, documentSource, listSource, type ListDescription } from './sources';

/** A badge says 99+ from here on. */
const MAX_COUNTED = 100;

const notificationsOf = (userId: string): string => `users/${userId}/notifications`;

const NEWEST_FIRST: ListDescription<Notification>['order'] = {
  field: 'createdAt',
  direction: 'desc',
  of: (notification) => notification.createdAt,
};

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
  const batch = writeBatch(services().backend.firestore);
  ids.forEach((id) => batch.update(documentAt(notificationsOf(userId), id), { read: true }));
  return answerTo(batch.commit());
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
  return answerTo(setDoc(documentAt('notificationPrefs', userId), changes, { merge: true }));
}

export function registerPushToken(device: PushDevice): Promise<void> {
  return call(registerPushTokenCall, device);
}

export function removePushToken(token: string): Promise<void> {
  return call(removePushTokenCall, { token });
}
