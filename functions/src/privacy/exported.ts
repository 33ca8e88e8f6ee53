/** What a data export shows of the documents that it cannot show as they are stored. */
import type { DocumentData } from 'firebase-admin/firestore';
import type { User } from '@/domain/accounts/user';
import { inEveryLanguage } from '@/domain/language';
import { noticeText } from '@/domain/notifications/noticeText';
import type { Notification } from '@/domain/notifications/notification';
import { mayRead, type BasePost } from '@/domain/postBase/basePost';
import { definitionOf } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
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

/** A field is exported only if it is named here or by its type, so a new one cannot leak. */
const EXPORTED: (keyof BasePost)[] = [
  'id',
  'section',
  'type',
  'authorUserId',
  'authorName',
  'authorGroupId',
  'municipalityId',
  'municipalityName',
  'visibility',
  'groupIds',
  'teamId',
  'onWebsite',
  'title',
  'body',
  'imageUrls',
  'documents',
  'schedule',
  'noComments',
  'status',
  'commentCount',
  'createdAt',
  'updatedAt',
];

export function exportedPost(stored: DocumentData, author: User): unknown {
  const post = stored as Post;
  // Other editors may have changed a group's post since its author lost access.
  if (post.authorGroupId && !mayRead(author, post))
    return { id: post.id, authorGroupId: post.authorGroupId, createdAt: post.createdAt };
  return {
    ...Object.fromEntries(EXPORTED.map((field) => [field, post[field]])),
    ...definitionOf(post.type).exported(post),
  };
}
