import type { Profile } from '@/domain/accounts/user';
import type { Trigger } from '../core/area';
import { profiles } from '../core/collections';
import { enqueue } from '../core/jobs';
import type { ServerServices } from '../core/services';
import { transact } from '../core/transaction';
import { discardPictures } from '../pictures/pictures';
import { restampBylines } from './restampBylines';

/** Carries a new photo to all that the person wrote, and takes the old one out of the store. */
export async function followPhotoChange(
  before: Profile,
  after: Profile,
  { media }: ServerServices,
): Promise<void> {
  const { id: userId, photoUrl: oldUrl } = before;
  if (oldUrl === after.photoUrl) return;
  await transact(async (tx) => {
    enqueue(tx, restampBylines, { userId });
    // Rules cannot tell whose picture a URL is, so a profile may have named someone else's.
    if (!oldUrl || media?.ownerOf(oldUrl) !== userId) return;
    // A trigger can arrive after the person has gone back to that photo.
    const current = await tx.get(profiles().doc(userId));
    if (current?.photoUrl !== oldUrl) discardPictures(tx, [oldUrl]);
  });
}

export const profileChanged: Trigger = {
  kind: 'trigger',
  name: 'profileChanged',
  collection: 'profiles',
  on: 'updated',
  handle: (services, { before, after }) =>
    followPhotoChange(before as Profile, after as Profile, services),
};
