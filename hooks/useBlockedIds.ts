import { useMemo } from 'react';

import { blocksSource } from '@/lib/api/blocks';

import { useAccount } from './useAccount';
import { useLiveList } from './useLiveList';

/** The people whom the signed-in resident has blocked. */
export function useBlockedIds(): string[] {
  const { rows } = useLiveList(blocksSource(useAccount().user.id));
  return useMemo(() => rows.map(({ id }) => id), [rows]);
}
