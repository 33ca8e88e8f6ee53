import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { followedAudiences } from '@/domain/accounts/audiences';
import type { Account } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { helpSeenBy } from '@/lib/stores/remembered';

function newestHelpFor(account: Account): number {
  const { newestHelp } = account.region;
  return Math.max(0, ...followedAudiences(account).map((key) => newestHelp?.[key] ?? 0));
}

/** The Help tab's dot: a request or offer has come since the person signed up, or last looked. */
export function useHasNewHelp(): boolean {
  const account = useAccount();
  const seen = useStore(helpSeenBy(account.user.id));
  return newestHelpFor(account) > Math.max(seen, account.user.createdAt);
}

/** Takes the dot away while the screen is in front. */
export function useSeenHelp(): void {
  const account = useAccount();
  const [store, newest] = [helpSeenBy(account.user.id), newestHelpFor(account)];
  useFocusEffect(
    useCallback(() => store.setState((seen) => Math.max(seen, newest)), [store, newest]),
  );
}
