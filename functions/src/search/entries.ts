import type { DocumentReference } from 'firebase-admin/firestore';
import { audience, audiencesWhenShown } from '@/domain/accounts/audiences';
import { isUnlisted } from '@/domain/postBase/schedule';
import { definitionOf } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { wordPrefixes } from '@/domain/words';
import { collection, posts } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import type { Transaction } from '../core/transaction';

/**
 * `searchEntries/{searchId}:{audience}`. Firestore allows one array filter a query, which the words
 * take, so each audience has an entry of its own. They lie outside the post to keep cards small.
 */
interface SearchEntry {
  postId: string;
  audience: string;
  prefixes: string[];
  createdAt: number;
}

export const searchEntries = collection<SearchEntry>('searchEntries');

/**
 * How many prefixes one commit may add and remove, and so how many a post may have in all. Each is
 * an index entry of some 250 bytes, which counts towards a commit's 10 MiB.
 */
export const MAX_PREFIXES = 20_000;

export function searchableText(post: Post): string {
  return [post.title, ...definitionOf(post.type).texts(post), post.body].join(' ');
}

/** Search covers the whole region, whatever is selected under My region. */
function searchAudiences(post: Post | undefined): string[] {
  return post && !isUnlisted(post)
    ? audiencesWhenShown(post).filter((key) => key !== audience.from(post.municipalityId))
    : [];
}

/** Those of each entry. Only a very long post to many groups loses its last words. */
function prefixesOf(post: Post): string[] {
  // At most half for one entry, so that a commit can replace it.
  const shares = Math.max(searchAudiences(post).length, 2);
  return wordPrefixes(searchableText(post)).slice(0, MAX_PREFIXES / shares);
}

function prefixCountOf(post: Post | undefined): number {
  return post ? prefixesOf(post).length * searchAudiences(post).length : 0;
}

function entryRef(searchId: string, key: string): DocumentReference<SearchEntry> {
  return searchEntries().doc(`${searchId}:${key}`);
}

/** Writes the entries for those audiences, or deletes them where the post no longer has one. */
function writeEntries(tx: Transaction, post: Post, searchId: string, audiences: string[]): void {
  const entry = { postId: post.id, prefixes: prefixesOf(post), createdAt: post.createdAt };
  const current = searchAudiences(post);
  for (const key of audiences) {
    if (current.includes(key)) tx.set(entryRef(searchId, key), { ...entry, audience: key });
    else tx.delete(entryRef(searchId, key));
  }
}

const prefixesInCommit = new WeakMap<Transaction, number>();

/** Of the posts that share a `searchId`, the one indexed last is found. */
export function indexPost(
  post: Post,
  { tx, before }: { tx: Transaction; before?: Post },
  searchId = post.id,
): void {
  if (!tx.isFirst(`search/${searchId}`)) return;
  const audiences = [...new Set([post, before].flatMap(searchAudiences))];
  const count = (prefixesInCommit.get(tx) ?? 0) + prefixCountOf(before) + prefixCountOf(post);
  if (count > MAX_PREFIXES)
    return enqueue(tx, indexInSteps, { postId: post.id, searchId, audiences });
  prefixesInCommit.set(tx, count);
  writeEntries(tx, post, searchId, audiences);
}

/** Indexes what did not fit into the commit of its post, an audience a step. */
export const indexInSteps: JobKind<{ postId: string; searchId: string; audiences: string[] }> = {
  name: 'indexInSteps',
  async step({ postId, searchId, audiences: [key, ...audiences] }, { tx }) {
    if (!key) return null;
    // The entry is read before the post, so that this step cannot overwrite a newer edit's entry.
    await tx.get(entryRef(searchId, key));
    const post = await tx.get(posts().doc(postId));
    if (!post) return null;
    writeEntries(tx, post, searchId, [key]);
    return { postId, searchId, audiences };
  },
};
