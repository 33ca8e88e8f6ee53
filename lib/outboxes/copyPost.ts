import { NO_SCHEDULE } from '@/domain/postBase/schedule';
import { postFormOf } from '@/domain/posts/form';
import type { KnownPost } from '@/domain/posts/post';
import { newId } from '@/lib/ids';
import { trustedMediaUrl } from '@/lib/media';
import { currentAccount } from '@/lib/stores/session';
import { downloadFile } from '@/lib/sync/draft';
import { postOutbox } from './posts';

/** A new draft like the post. It gets files of its own, since the post's go when that does. */
export async function copyIntoDraft(post: KnownPost): Promise<{ draftId: string }> {
  const id = newId();
  const urls = post.imageUrls.filter(trustedMediaUrl);
  const pictures = await Promise.all(urls.map((url) => downloadFile(id, url, 'jpg')));
  const documents = await Promise.all(
    (post.documents ?? [])
      .filter(({ url }) => trustedMediaUrl(url))
      .map(async (one) => ({ ...one, ...(await downloadFile(id, one.url, 'pdf')) })),
  );
  const content = {
    ...postFormOf(post, currentAccount().user, Date.now()),
    original: null,
    schedule: NO_SCHEDULE,
  };
  await postOutbox.keepUnfinished({ id, content, pictures, documents });
  return { draftId: id };
}
