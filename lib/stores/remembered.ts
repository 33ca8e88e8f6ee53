/** Small things that this device remembers for each account. */
import { createStore, type StoreApi } from 'zustand';
import { memoized } from '@/domain/memoized';
import { inBackground } from '@/lib/failures';
import { accountFolder, readStored, writeStored } from '@/lib/sync/storedJson';
import { currentAccount } from './session';

function remembered<Value>(name: string, initial: Value): (userId: string) => StoreApi<Value> {
  return memoized((userId) => {
    const file = `${accountFolder(userId)}/${name}.json`;
    const store = createStore<Value>(() => readStored<Value>(file) ?? initial);
    store.subscribe((value) => inBackground(writeStored(file, value)));
    return store;
  });
}

/** The time of the newest help post that the Help tab has shown. */
export const helpSeenBy = remembered('helpSeen', 0);

/** What the start card cannot tell from the account. */
export type FirstStep = 'waste' | 'hello' | 'invite' | 'dismiss';

export const firstStepsOf = remembered<FirstStep[]>('firstSteps', []);

export function noteFirstStep(step: FirstStep): void {
  firstStepsOf(currentAccount().user.id).setState((taken) => [...new Set([...taken, step])], true);
}
