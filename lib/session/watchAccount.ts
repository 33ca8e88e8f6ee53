import { dequal } from 'dequal';

import { isFollowersAudience } from '@/domain/accounts/audiences';
import type { Account, User } from '@/domain/accounts/user';
import { regionSource, userSource } from '@/lib/api/accounts';
import { currentAccount } from '@/lib/stores/session';
import { holdList, listFor, reloadAllLists, retryDeniedLists } from '@/lib/sync/lists';
import type { Identified, Source } from '@/lib/sync/source';

interface AccountObserver {
  onChange(account: Account): void;
  /** The server no longer lets this device in. */
  onClosed(): void;
}

/** Follows the signed-in account on the server, until the result is called. */
export function watchAccount({ onChange, onClosed }: AccountObserver): () => void {
  const update = (part: Partial<Account>): void => {
    const account = { ...currentAccount(), ...part };
    if (!dequal(account, currentAccount())) onChange(account);
  };
  let watchedRegion: { id: string; stop: () => void } | undefined;

  const stopUser = watchDocument(userSource(currentAccount().user.id), (user) => {
    if (!user) return onClosed();
    const before = currentAccount().user;
    update({ user });
    applyAccess(before, user);

    if (watchedRegion?.id === user.regionId) return;
    watchedRegion?.stop();
    const stop = watchDocument(
      regionSource(user.regionId),
      (region) => region && update({ region }),
    );
    watchedRegion = { id: user.regionId, stop };
  });

  return () => {
    stopUser();
    watchedRegion?.stop();
  };
}

function applyAccess(before: User, now: User): void {
  const isLost = (key: string): boolean =>
    !isFollowersAudience(key) && !now.audiences.includes(key);
  if (before.audiences.some(isLost)) reloadAllLists();
  else if (!dequal(before, now)) retryDeniedLists();
}

/** Reports each answer of the server, and nothing from the cache. */
function watchDocument<Data extends Identified>(
  source: Source<Data>,
  onAnswer: (data: Data | undefined) => void,
): () => void {
  const list = listFor(source);
  const release = holdList(list);
  const unsubscribe = list.store.subscribe(({ status, rows }) => {
    if (status === 'live' || status === 'denied') onAnswer(rows[0]);
  });
  return () => {
    unsubscribe();
    release();
  };
}
