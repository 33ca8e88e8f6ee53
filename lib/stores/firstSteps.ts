import { create } from 'zustand';
import { inBackground } from '@/lib/failures';
import { accountFolder, readStored, writeStored } from '@/lib/sync/storedJson';
import { currentAccount } from './session';

/** What the start card cannot tell from the account. It is kept on the device. */
export type FirstStep = 'waste' | 'hello' | 'invite' | 'dismiss';

/** By user id. */
export const useFirstSteps = create<Record<string, FirstStep[] | undefined>>(() => ({}));

const fileOf = (userId: string): string => `${accountFolder(userId)}/firstSteps.json`;

export function readFirstSteps(userId: string): FirstStep[] {
  return readStored<FirstStep[]>(fileOf(userId)) ?? [];
}

export function noteFirstStep(step: FirstStep): void {
  const { id } = currentAccount().user;
  const taken = [...new Set([...(useFirstSteps.getState()[id] ?? readFirstSteps(id)), step])];
  useFirstSteps.setState({ [id]: taken });
  inBackground(writeStored(fileOf(id), taken));
}
