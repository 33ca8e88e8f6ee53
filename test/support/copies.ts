import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import { chunksOf } from '@/domain/chunks';
import type { Post } from '@/domain/posts/post';
import { posts } from '@/functions/src/core/collections';
import { STEP_SIZE } from '@/functions/src/core/paging';
import { transact } from '@/functions/src/core/transaction';
import { indexPost } from '@/functions/src/search/entries';

/** In batches, one after the other: a bulk writer's many requests can time out on the emulator. */
const WRITES_AT_ONCE = 500;

type Vary<Data> = (copy: Data, index: number) => Partial<Data>;

/** Copies a document that the server wrote, since thousands of calls would take minutes. */
export async function copyDocument<Data extends { id: string }>(
  ref: DocumentReference<Data>,
  count: number,
  vary?: Vary<Data>,
): Promise<Data[]> {
  const original = (await ref.get()).data() as Data;
  const copies = Array.from({ length: count }, (_, index) => {
    const copy = { ...original, id: `${ref.id}x${index}` };
    return { ...copy, ...vary?.(copy, index) };
  });
  for (const chunk of chunksOf(copies, WRITES_AT_ONCE)) {
    const batch = getFirestore().batch();
    chunk.forEach((copy) => batch.set(ref.parent.doc(copy.id), copy));
    await batch.commit();
  }
  return copies;
}

/** Each copy is a little older than the one before, so the original stays on top. */
export function copyPost(post: { id: string }, count: number, vary?: Vary<Post>): Promise<Post[]> {
  return copyDocument(posts().doc(post.id), count, (copy, index) => ({
    createdAt: copy.createdAt - index - 1,
    ...vary?.(copy, index),
  }));
}

/** Lets search find copied posts. */
export async function indexPosts(copies: Post[]): Promise<void> {
  for (const some of chunksOf(copies, STEP_SIZE)) {
    await transact(async (tx) => some.forEach((post) => indexPost(post, { tx })));
  }
}
