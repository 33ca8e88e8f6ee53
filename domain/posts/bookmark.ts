/** `users/{userId}/bookmarks/{postId}`. It copies no text, since its post may be hidden later. */
export interface Bookmark {
  postId: string;
  createdAt: number;
}
