import { FORMER_MEMBER, fullName, type Byline } from '@/domain/accounts/user';
import { memberStamp } from '@/domain/groups/membership';

import { collection, profiles } from '../core/collections';
import type { ServerServices } from '../core/services';
import { pageAfter, type JobKind } from '../jobs/job';

/** The person as they appear on what they write. */
export async function readByline(userId: string, { media }: ServerServices): Promise<Byline> {
  const profile = (await profiles().doc(userId).get()).data();
  if (!profile) return FORMER_MEMBER;
  // People write their own profile, and rules cannot tell whose picture a URL is.
  const isOwnPhoto = profile.photoUrl !== null && media?.ownerOf(profile.photoUrl) === userId;
  return {
    authorUserId: userId,
    authorName: fullName(profile),
    authorPhotoUrl: isOwnPhoto ? profile.photoUrl : null,
  };
}

const COLLECTIONS_WITH_BYLINES = [
  'posts',
  'comments',
  'attendance',
  'cases',
  'caseLog',
  'memberships',
];

/** Brings a person's bylines up to date with their profile, or with its being gone. */
export const restampBylines: JobKind<{ userId: string; names?: string[]; afterId?: string }> = {
  name: 'restampBylines',
  async step({ userId, names = COLLECTIONS_WITH_BYLINES, afterId }, { tx, services }) {
    const [name, ...later] = names;
    if (!name) return null;
    const written = collection<Byline>(name)().where('authorUserId', '==', userId);
    const { docs, lastId } = await pageAfter(tx, written, afterId);
    // Read after the page, so that of two jobs the one with the older profile cannot commit last.
    const byline = await readByline(userId, services);
    const stamp = name === 'memberships' ? memberStamp(byline) : byline;
    docs.forEach(({ ref }) => tx.update(ref, stamp));
    return lastId ? { userId, names, afterId: lastId } : { userId, names: later };
  },
};
