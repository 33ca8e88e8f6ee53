import { audience, audiencesWhenShown } from '@/domain/accounts/audiences';
import { definitionOf } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { wordPrefixes } from '@/domain/words';
import { collection } from '../core/collections';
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
 * For all entries of a post together. Each is an index entry of some 250 bytes, and those count
 * towards the 10 MiB of a commit. So only a very long post to many groups loses its last words.
 */
export const MAX_PREFIXES = 20_000;

export function searchableText(post: Post): string {
  return [post.title, ...definitionOf(post.type).texts(post), post.body].join(' ');
}

/** Search covers the whole region, whatever is selected under My region. */
function searchAudiences(post: Post | undefined): string[] {
  return post
    ? audiencesWhenShown(post).filter((key) => key !== audience.from(post.municipalityId))
    : [];
}

/** Of the posts that share a `searchId`, the one indexed last is found. */
export function indexPost(
  post: Post,
  { tx, before }: { tx: Transaction; before?: Post },
  searchId = post.id,
): void {
  if (!tx.isFirst(`search/${searchId}`)) return;
  const refOf = (key: string) => searchEntries().doc(`${searchId}:${key}`);
  const current = searchAudiences(post);
  const entry = {
    postId: post.id,
    prefixes: wordPrefixes(searchableText(post)).slice(0, MAX_PREFIXES / current.length),
    createdAt: post.createdAt,
  };
  current.forEach((key) => tx.set(refOf(key), { ...entry, audience: key }));
  searchAudiences(before)
    .filter((key) => !current.includes(key))
    .forEach((key) => tx.delete(refOf(key)));
}
