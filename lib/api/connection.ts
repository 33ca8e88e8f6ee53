import { services } from '@/lib/services';

import type { Sdk } from './sdk';

/** Firebase's SDK is large, so a browser loads it after its first screen. */
export async function firebase(): Promise<Sdk> {
  const backend = await services().backend;
  return (await import('./sdk')).sdkFor(backend);
}

/** On a phone Firestore is not told of the network, and would wait up to a minute to try again. */
export async function reconnectNow(): Promise<void> {
  const { firestore, disableNetwork, enableNetwork } = await firebase();
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
