import { audience, audiencesWhenShown } from '@/domain/accounts/audiences';
import { seriesKey } from '@/domain/events/eventPost';
import type { Post } from '@/domain/posts/post';
import { wordPrefixes } from '@/domain/words';
import { collection } from '../core/collections';
import { digest } from '../core/secrets';
import type { Transaction } from '../core/transaction';

/**
 * `searchEntries/{topic}:{audience}`. Firestore allows one array filter a query, which the words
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

export function searchableText({ title, body, event, alert }: Post): string {
  return [title, event?.place, alert?.translation?.title, body, alert?.translation?.body].join(' ');
}

/** Search covers the whole region, whatever is selected under My region. */
function searchAudiences(post: Post | undefined): string[] {
  return post
    ? audiencesWhenShown(post).filter((key) => key !== audience.from(post.municipalityId))
    : [];
}

/** A series is found once, as the date indexed last. An imported one's key holds a title, hence the digest. */
function topicOf(post: Post): string {
  return post.origin ? digest(seriesKey(post)) : seriesKey(post);
}

export function indexPost(post: Post, { tx, before }: { tx: Transaction; before?: Post }): void {
  const topic = topicOf(post);
  if (!tx.isFirst(`search/${topic}`)) return;
  const refOf = (key: string) => searchEntries().doc(`${topic}:${key}`);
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
