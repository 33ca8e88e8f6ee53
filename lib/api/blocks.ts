import type { Block } from '@/domain/notifications/notification';
import type { Source } from '@/lib/sync/source';

import { request } from './call';
import { listSource, orderedBy } from './sources';

/** Far more than anyone blocks, so that the first page holds them all. */
const BLOCKS_PER_PAGE = 1000;

const blocksOf = (userId: string): string => `users/${userId}/blocks`;

export function blocksSource(userId: string): Source<Block> {
  return listSource<Block>({
    collection: blocksOf(userId),
    order: orderedBy('createdAt', 'desc'),
    pageSize: BLOCKS_PER_PAGE,
  });
}

export function block(userId: string, blockedId: string): Promise<void> {
  const entry: Block = { id: blockedId, createdAt: Date.now() };
  return request(({ setDoc, documentAt }) =>
    setDoc(documentAt(blocksOf(userId), blockedId), entry),
  );
}

export function unblock(userId: string, blockedId: string): Promise<void> {
  return request(({ deleteDoc, documentAt }) => deleteDoc(documentAt(blocksOf(userId), blockedId)));
}
