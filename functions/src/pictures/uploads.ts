import { reportUploadsCall } from '@/domain/accounts/calls';
import { UPLOAD_LIMITS } from '@/domain/uploads';
import { residentCall } from '../core/callable';
import { profiles } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { transact } from '../core/transaction';
import { discardPictures, pictureRef } from './pictures';

/** Notes the caller's own uploads. A report may come late or twice, so one that is known stays as it is. */
export const reportUploads = residentCall(
  reportUploadsCall,
  ({ urls }, { user, services, now }) =>
    transact(async (tx) => {
      const own = [...new Set(urls)].filter((url) => services.media?.ownerOf(url) === user.id);
      const known = await tx.getAll(own.map(pictureRef));
      for (const url of own.filter((_, index) => !known[index])) {
        tx.set(pictureRef(url), { url, ownerId: user.id, neverAttached: true });
        enqueue(tx, sweepUpload, { url }, now + UPLOAD_LIMITS.keptUnattached);
      }
    }),
  { whileSuspended: true },
);

/** Removes the picture of a post, message or portrait that was refused or abandoned. */
export const sweepUpload: JobKind<{ url: string }> = {
  name: 'sweepUpload',
  async step({ url }, { tx }) {
    const picture = await tx.get(pictureRef(url));
    if (!picture?.neverAttached) return null;
    // People write their own profile, so no call has attached its photo.
    const owner = await tx.get(profiles().doc(picture.ownerId));
    if (owner?.photoUrl !== url) discardPictures(tx, [url]);
    return null;
  },
};
