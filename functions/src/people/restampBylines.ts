import { memberStamp } from '@/domain/groups/membership';
import { voterStamp } from '@/domain/polls/vote';
import { quoteStamps, threadStamps } from '../chat/stamps';
import { bylinesIn, readByline, type Stamps } from '../core/bylines';
import type { JobKind } from '../core/jobs';
import { pageAfter } from '../core/paging';

const STAMPS: Record<string, Stamps<unknown>> = {
  posts: bylinesIn('posts'),
  comments: bylinesIn('comments'),
  attendance: bylinesIn('attendance'),
  // A case keeps its author's id, by which an erasure finds it.
  cases: bylinesIn('cases', ({ authorName, authorPhotoUrl }) => ({ authorName, authorPhotoUrl })),
  caseLog: bylinesIn('caseLog'),
  memberships: bylinesIn('memberships', memberStamp),
  messages: bylinesIn('messages'),
  namedVotes: bylinesIn('namedVotes', voterStamp),
  quotes: quoteStamps,
  threads: threadStamps,
};

/** Brings a person's bylines up to date with their profile, or with its being gone. */
export const restampBylines: JobKind<{ userId: string; names?: string[]; afterId?: string }> = {
  name: 'restampBylines',
  async step({ userId, names = Object.keys(STAMPS), afterId }, context) {
    const { tx, services } = context;
    const [name, ...later] = names;
    const stamps = name && STAMPS[name];
    if (!stamps) return null;
    const { docs, lastId } = await pageAfter(tx, stamps.naming(userId), afterId);
    if (docs.length === 0) return restampBylines.step({ userId, names: later }, context);
    // Read after the page, so that of two jobs the one with the older profile cannot commit last.
    const byline = await readByline(userId, services);
    docs.forEach((doc) => stamps.restamp(tx, doc, userId, byline));
    return lastId ? { userId, names, afterId: lastId } : { userId, names: later };
  },
};
