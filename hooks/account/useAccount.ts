import type { Account } from '@/domain/accounts/user';
import { accountOf, useSession } from '@/lib/stores/session';

/** The signed-in resident and their region, live, and there from the first frame. */
export function useAccount(): Account {
  return useSession(accountOf);
}
