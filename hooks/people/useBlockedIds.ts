import { useAccount } from '@/hooks/account/useAccount';
import { useLiveSelector } from '@/hooks/lists/useLiveList';
import { blocksSource } from '@/lib/api/blocks';

/** The people whom the signed-in resident has blocked. */
export function useBlockedIds(): string[] {
  return useLiveSelector(blocksSource(useAccount().user.id), (rows) => rows.map(({ id }) => id));
}
