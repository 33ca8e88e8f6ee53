import { postFormOf } from '@/domain/posts/form';
import type { KnownPost } from '@/domain/posts/post';
import { newId } from '@/lib/ids';
import { storePicture } from '@/lib/media';
import { currentAccount } from '@/lib/stores/session';
import { downloadPicture } from '@/lib/sync/draft';
import { postOutbox } from './posts';

/** A new draft like the post. It gets pictures of its own, since the post's go when that does. */
export async function copyIntoDraft(post: KnownPost): Promise<{ draftId: string }> {
  const id = newId();
  const urls = post.imageUrls.filter(storePicture);
  const pictures = await Promise.all(urls.map((url) => downloadPicture(id, url)));
  const content = { ...postFormOf(post, currentAccount().user, Date.now()), original: null };
  await postOutbox.keepUnfinished({ id, content, pictures });
  return { draftId: id };
}
