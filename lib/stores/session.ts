import { create } from 'zustand';

import type { Account } from '@/domain/accounts/user';

export interface Session {
  /** Null while nobody is signed in. */
  userId: string | null;
  /** Outlasts signing out, because the screens being left draw once more. */
  account: Account | null;
  /** The operator asks for a newer app. Until then nothing is shown or sent, and drafts wait. */
  needsUpdate: boolean;
}

export const useSession = create<Session>(() => ({
  userId: null,
  account: null,
  needsUpdate: false,
}));

export function accountOf({ account }: Session): Account {
  if (!account) throw new Error('Nobody has signed in.');
  return account;
}

export function currentAccount(): Account {
  return accountOf(useSession.getState());
}
