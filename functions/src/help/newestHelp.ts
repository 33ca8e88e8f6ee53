/** The Help tab's dot rests on the region's document, which every app watches anyway. */
import { audiencesWhenShown, isMemberAudience, type Addressing } from '@/domain/accounts/audiences';
import { posts, regions } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import type { Transaction } from '../core/transaction';

/** Call it when a help post comes to its readers, or leaves them. */
export function refreshNewestHelp(post: Addressing, { tx }: { tx: Transaction }): void {
  const audiences = audiencesWhenShown(post).filter(
    (key) => !isMemberAudience(key) && tx.isFirst(`newestHelp/${key}`),
  );
  if (audiences.length > 0) enqueue(tx, noteNewestHelp, { regionId: post.regionId, audiences });
}

export const noteNewestHelp: JobKind<{ regionId: string; audiences: string[] }> = {
  name: 'noteNewestHelp',
  async step({ regionId, audiences }, { tx }) {
    const ref = regions().doc(regionId);
    // Read before the posts, so that of two jobs the one with older posts cannot commit last.
    const newestHelp = { ...(await tx.get(ref))?.newestHelp };
    const open = posts().where('section', '==', 'help').where('status', '==', 'published');
    for (const key of audiences) {
      const theirs = open.where('audiences', 'array-contains', key);
      const [newest] = await tx.query(theirs.orderBy('createdAt', 'desc').limit(1));
      newestHelp[key] = newest?.data().createdAt ?? 0;
    }
    tx.update(ref, { newestHelp });
    return null;
  },
};
