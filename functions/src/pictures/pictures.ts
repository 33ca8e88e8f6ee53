import { SECOND, withDeadline } from '@/domain/durations';
import { refuseUnless } from '@/domain/refusal';

import type { ResidentContext } from '../core/callable';
import { posts } from '../core/collections';
import type { Transaction } from '../core/transaction';
import { groups } from '../groups/collections';
import { enqueue, type JobKind } from '../jobs/job';
import { openReportsShowing } from '../moderation/collections';

const REMOVAL_DEADLINE = 20 * SECOND;

export function refuseForeignPictures(urls: string[], { user, services }: ResidentContext): void {
  const allOwn = urls.every((url) => services.media?.ownerOf(url) === user.id);
  refuseUnless(allOwn, 'foreignPicture');
}

/** Removes pictures from the store once the transaction has committed, unless they still show. */
export function discardPictures(tx: Transaction, urls: string[]): void {
  if (urls.length > 0) enqueue(tx, removePictures, { urls });
}

export const removePictures: JobKind<{ urls: string[] }> = {
  name: 'removePictures',
  async step({ urls }, { services: { media } }) {
    if (!media) return null;
    await Promise.all(
      urls.map(async (url) => {
        if (!(await isShown(url))) await withDeadline(media.remove(url), REMOVAL_DEADLINE);
      }),
    );
    return null;
  },
};

async function isShown(url: string): Promise<boolean> {
  const places = [
    posts().where('imageUrls', 'array-contains', url),
    groups().where('portraitImageUrl', '==', url),
    openReportsShowing(url),
  ];
  const found = await Promise.all(places.map((query) => query.limit(1).get()));
  return found.some(({ empty }) => !empty);
}
