import { useMemo } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { blocksSource } from '@/lib/api/blocks';

/** The people whom the signed-in resident has blocked. */
export function useBlockedIds(): string[] {
  const { rows } = useLiveList(blocksSource(useAccount().user.id));
  return useMemo(() => rows.map(({ id }) => id), [rows]);
}
