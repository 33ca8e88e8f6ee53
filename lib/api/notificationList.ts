/** Apart from the bell's count, since decoding brings every kind of notice into a script. */
import { decodeNotification } from '@/domain/notifications/noticeText';
import type { Notification } from '@/domain/notifications/notification';
import type { Source } from '@/lib/sync/source';
import { notificationsOf } from './notifications';
import { asStored, listSource, orderedBy } from './sources';

export function notificationsSource(userId: string): Source<Notification> {
  return listSource<Notification>({
    collection: notificationsOf(userId),
    order: orderedBy('createdAt', 'desc'),
    decode: (snapshot) => decodeNotification(asStored(snapshot)),
  });
}
