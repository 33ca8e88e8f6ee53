import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { audiencesWhenShown } from '@/domain/accounts/audiences';
import { chunksOf, MAX_ALTERNATIVES } from '@/domain/chunks';
import { EVERYONE } from '@/domain/postBase/basePost';
import { isUnlisted } from '@/domain/postBase/schedule';
import { definitionOf } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { termsOf } from '@/domain/searchTerms';
import { posts } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { searchEntries, type SearchEntry } from '../core/searchEntries';
import type { Transaction } from '../core/transaction';

/**
 * How many terms one commit may add and remove. Each is an index entry of up to 250 bytes, which
 * counts towards a commit's 10 MiB. A post has at most half, so that a commit can replace its entry.
 */
export const MAX_TERMS = 20_000;

export function searchableText(post: Post): string {
  return [post.title, ...definitionOf(post.type).texts(post), post.body].join(' ');
}

function entryOf(post: Post, searchId: string): SearchEntry {
  const titleTerms = termsOf(post.title);
  const inTitle = Object.keys(titleTerms).length;
  const textTerms = termsOf(searchableText(post), MAX_TERMS / 2 - inTitle);
  const termCount = inTitle + Object.keys(textTerms).length;
  const audiences = audiencesWhenShown(post);
  return { postId: post.id, searchId, audiences, titleTerms, textTerms, termCount, post };
}

/** A search can order only by id, so the newest post gets the lowest. */
function idOf({ post, searchId }: SearchEntry): string {
  return `${Number.MAX_SAFE_INTEGER - post.createdAt}:${searchId}`;
}

interface Indexing {
  entry: SearchEntry;
  /** Whether another post may hold the entry with its `searchId`. */
  isShared: boolean;
}

/** Of the posts that have the same `sharedId`, the one indexed last is found. */
export function indexPost(post: Post, { tx }: { tx: Transaction }, sharedId?: string): void {
  const searchId = sharedId ?? post.id;
  if (!tx.isFirst(`search/${searchId}`)) return;
  const indexing = { entry: entryOf(post, searchId), isShared: sharedId !== undefined };
  tx.gather('search', indexing, (all) => writeEntries(tx, all));
}

async function writeEntries(tx: Transaction, all: Indexing[]): Promise<void> {
  const entries = all.map(({ entry }) => entry);
  const shared = all.flatMap(({ entry, isShared }) => (isShared ? entry : []));
  const stored = [
    ...(await readAlike(tx, entries, 'postId')),
    ...(await readAlike(tx, shared, 'searchId')),
  ];
  let room = MAX_TERMS;
  for (const entry of entries) {
    const { post, postId, searchId } = entry;
    const replaced = [...new Map(stored.map((doc) => [doc.id, doc])).values()].filter(
      (doc) => doc.get('postId') === postId || doc.get('searchId') === searchId,
    );
    const size = replaced.reduce((sum, doc) => sum + (doc.get('termCount') ?? 0), entry.termCount);
    if (size > room && room < MAX_TERMS) {
      enqueue(tx, indexInSteps, { postId, searchId });
      continue;
    }
    room -= size;

    const keptId = isUnlisted(post) || post.listedFor !== EVERYONE ? null : idOf(entry);
    replaced.filter(({ id }) => id !== keptId).forEach(({ ref }) => tx.delete(ref));
    if (keptId) tx.set(searchEntries().doc(keptId), entry);
    // It changes nothing, but fails the commit if the post has changed since it was copied.
    if (!tx.hasWritten(posts().doc(postId))) tx.update(posts().doc(postId), { title: post.title });
  }
}

async function readAlike(
  tx: Transaction,
  entries: SearchEntry[],
  field: 'postId' | 'searchId',
): Promise<QueryDocumentSnapshot[]> {
  const queries = chunksOf(entries, MAX_ALTERNATIVES).map((some) => {
    const ids = some.map((entry) => entry[field]);
    return searchEntries().where(field, 'in', ids).select('postId', 'searchId', 'termCount');
  });
  return (await Promise.all(queries.map((query) => tx.query(query)))).flat();
}

/** Indexes a post that did not fit into the commit that saved it. */
export const indexInSteps: JobKind<{ postId: string; searchId: string }> = {
  name: 'indexInSteps',
  async step({ postId, searchId }, { tx }) {
    const post = await tx.get(posts().doc(postId));
    if (post) indexPost(post, { tx }, searchId);
    return null;
  },
};
