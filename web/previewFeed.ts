import { SECOND, withDeadline } from '@/domain/durations';
import { firstPosts, sectionSource } from '@/lib/api/posts';
import { currentAccount } from '@/lib/stores/session';
import { isCacheEmpty } from '@/lib/sync/cache';
import { listFor } from '@/lib/sync/lists';

/** A Cloud Function that has to start first is no quicker than Firestore's script. */
const HEAD_START = 2 * SECOND;

/** Without saved posts, a call brings the first cards sooner than Firestore's large script arrives. */
export async function previewFeed(): Promise<void> {
  if (!isCacheEmpty() || location.pathname !== '/') return;
  const feed = listFor(sectionSource(currentAccount(), 'feed', 'all'));
  // The feed's listener follows in any case, and deals with a failure.
  await withDeadline(firstPosts().then(feed.preview), HEAD_START).catch(() => {});
}
