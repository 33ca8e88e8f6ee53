import type { DocumentData } from 'firebase-admin/firestore';
import { inEveryLanguage } from '@/domain/language';
import { noticeText } from '@/domain/notifications/noticeText';
import type { Notification } from '@/domain/notifications/notification';
import { translatorFor } from '../core/translator';

/** In words, since an export is read without the app. */
export function exportedNotification(data: DocumentData): object {
  const notification = data as Notification;
  const { detail, read, createdAt } = notification;
  const headline = inEveryLanguage(
    (language) => noticeText(notification, translatorFor(language), createdAt).headline,
  );
  return { headline, detail, read, createdAt };
}
