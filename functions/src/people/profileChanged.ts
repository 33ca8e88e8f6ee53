import type { Profile } from '@/domain/accounts/user';
import { DAY, MINUTE } from '@/domain/durations';
import { afterUse } from '@/domain/usage';
import type { Trigger } from '../core/area';
import { profiles, users } from '../core/collections';
import { enqueue, scheduleOnce } from '../core/jobs';
import type { ServerServices } from '../core/services';
import { transact, type Transaction } from '../core/transaction';
import { discardPictures } from '../pictures/pictures';
import { restampBylines } from './restampBylines';

const GATHERED_FOR = 5 * MINUTE;

/** Carries a new photo to all that the person wrote, and takes the old one out of the store. */
export async function followPhotoChange(
  before: Profile,
  after: Profile,
  { media, now }: ServerServices,
): Promise<void> {
  const { id: userId, photoUrl: oldUrl } = before;
  if (oldUrl === after.photoUrl) return;
  await transact(async (tx) => {
    await countAndRestamp(tx, userId, now());
    // Rules cannot tell whose picture a URL is, so a profile may have named someone else's.
    if (!oldUrl || media?.ownerOf(oldUrl) !== userId) return;
    // A trigger can arrive after the person has gone back to that photo.
    const current = await tx.get(profiles().doc(userId));
    if (current?.photoUrl !== oldUrl) discardPictures(tx, [oldUrl]);
  });
}

/** A day's first change shows at once. Later ones are gathered, since each rewrites every post. */
async function countAndRestamp(tx: Transaction, userId: string, now: number): Promise<void> {
  const ref = users().doc(userId);
  const user = await tx.get(ref);
  if (!user || user.deletedAt) return;
  const photoChanges = afterUse(user.photoChanges, DAY, now);
  tx.update(ref, { photoChanges });
  if (photoChanges.count === 1) enqueue(tx, restampBylines, { userId });
  else scheduleOnce(tx, restampBylines, { userId }, now - (now % GATHERED_FOR) + GATHERED_FOR);
}

export const profileChanged: Trigger = {
  kind: 'trigger',
  name: 'profileChanged',
  collection: 'profiles',
  on: 'updated',
  handle: (services, { before, after }) =>
    followPhotoChange(before as Profile, after as Profile, services),
};
