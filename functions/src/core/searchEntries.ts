/** A search entry holds a copy of its post, so that a result costs one read. Commits keep it current. */
import type { WriteBatch } from 'firebase-admin/firestore';
import { chunksOf, MAX_ALTERNATIVES } from '@/domain/chunks';
import type { Post } from '@/domain/posts/post';
import type { Terms } from '@/domain/searchTerms';
import { collection, posts } from './collections';
import { changesMoreThanCounts, type Write } from './pageCache';

/** `searchEntries/{id}`. The terms lie outside the post to keep cards small. */
export interface SearchEntry {
  postId: string;
  /** The dates of a series share one, and so one entry. */
  searchId: string;
  /** Those of the post while it is not hidden. */
  audiences: string[];
  titleTerms: Terms;
  /** Of all its texts, the title included. */
  textTerms: Terms;
  termCount: number;
  /** Its counts, such as of votes, may be out of date. */
  post: Post;
}

export const searchEntries = collection<SearchEntry>('searchEntries');

/** Repeats a commit's changes to posts in their search entries. */
export async function updateSearchCopies(writes: Write[], batch: WriteBatch): Promise<void> {
  const changes = writes
    .filter(({ ref }) => ref.parent.id === posts().id)
    .filter(changesMoreThanCounts);
  const written = writes.filter(({ ref }) => ref.parent.id === searchEntries().id);
  const changesOf = (postId: string): Write[] => changes.filter(({ ref }) => ref.id === postId);

  // An entry that this commit writes has the post as it was set, and lacks only later updates.
  for (const { ref, fields } of written) {
    const own = changesOf(fields?.postId);
    const later = own.slice(own.findLastIndex(setsWholePost) + 1);
    if (later.some((one) => one.fields)) batch.update(ref, Object.assign({}, ...later.map(inCopy)));
  }

  const indexedIds = written.map(({ fields }) => fields?.postId);
  const otherIds = changes
    .filter(({ ref, isNew }) => !isNew && !indexedIds.includes(ref.id))
    .map(({ ref }) => ref.id);
  for (const ids of chunksOf([...new Set(otherIds)], MAX_ALTERNATIVES)) {
    const { docs } = await searchEntries().where('postId', 'in', ids).select('postId').get();
    for (const entry of docs.filter(({ id }) => !written.some(({ ref }) => ref.id === id))) {
      changesOf(entry.get('postId')).forEach((change, index) => {
        const condition = index === 0 ? { lastUpdateTime: entry.updateTime } : { exists: true };
        if (change.fields) batch.update(entry.ref, inCopy(change), condition);
        else batch.delete(entry.ref);
      });
    }
  }
}

const setsWholePost = ({ fields }: Write): boolean => fields?.id !== undefined;

function inCopy(change: Write): object {
  if (setsWholePost(change)) return { post: change.fields };
  const fields = Object.entries(change.fields ?? {});
  return Object.fromEntries(fields.map(([path, value]) => [`post.${path}`, value]));
}
