import type { Bookmark } from '@/domain/posts/bookmark';
import type { Identified, Source } from '@/lib/sync/source';
import { request } from './call';
import { documentSource, listSource, orderedBy } from './sources';

const bookmarksOf = (userId: string): string => `users/${userId}/bookmarks`;

export function bookmarksSource(userId: string): Source<Bookmark & Identified> {
  return listSource<Bookmark & Identified>({
    collection: bookmarksOf(userId),
    order: orderedBy('createdAt', 'desc'),
  });
}

export function bookmarkSource(userId: string, postId: string): Source<Bookmark & Identified> {
  return documentSource<Bookmark>(bookmarksOf(userId), postId);
}

export function setBookmark(userId: string, postId: string, isSaved: boolean): Promise<void> {
  const bookmark: Bookmark = { postId, createdAt: Date.now() };
  return request(({ setDoc, deleteDoc, documentAt }) => {
    const ref = documentAt(bookmarksOf(userId), postId);
    return isSaved ? setDoc(ref, bookmark) : deleteDoc(ref);
  });
}
