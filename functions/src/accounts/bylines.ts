import { FORMER_MEMBER, fullName, type Byline } from '@/domain/accounts/user';
import { memberStamp } from '@/domain/groups/membership';

import { threadStamps } from '../chat/stamps';
import { profiles } from '../core/collections';
import type { ServerServices } from '../core/services';
import type { JobKind } from '../jobs/job';
import { pageAfter } from '../jobs/paging';
import { bylinesIn, type Stamps } from './stamps';

/** The person as they appear on what they write. */
export async function readByline(
  userId: string,
  { media }: Pick<ServerServices, 'media'>,
): Promise<Byline> {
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

const STAMPS: Record<string, Stamps<unknown>> = {
  posts: bylinesIn('posts'),
  comments: bylinesIn('comments'),
  attendance: bylinesIn('attendance'),
  // A case keeps its author's id, by which an erasure finds it.
  cases: bylinesIn('cases', ({ authorName, authorPhotoUrl }) => ({ authorName, authorPhotoUrl })),
  caseLog: bylinesIn('caseLog'),
  memberships: bylinesIn('memberships', memberStamp),
  messages: bylinesIn('messages'),
  threads: threadStamps,
};

/** Brings a person's bylines up to date with their profile, or with its being gone. */
export const restampBylines: JobKind<{ userId: string; names?: string[]; afterId?: string }> = {
  name: 'restampBylines',
  async step({ userId, names = Object.keys(STAMPS), afterId }, { tx, services }) {
    const [name, ...later] = names;
    const stamps = name && STAMPS[name];
    if (!stamps) return null;
    const { docs, lastId } = await pageAfter(tx, stamps.naming(userId), afterId);
    // Read after the page, so that of two jobs the one with the older profile cannot commit last.
    const byline = await readByline(userId, services);
    docs.forEach((doc) => stamps.restamp(tx, doc, userId, byline));
    return lastId ? { userId, names, afterId: lastId } : { userId, names: later };
  },
};
