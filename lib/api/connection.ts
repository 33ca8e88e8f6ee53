import { services } from '@/lib/services';

import type { Database } from './database';

/** Firestore's SDK is large, so a browser loads it after its first screen. */
export async function database(): Promise<Database> {
  return (await services().backend).database;
}

/** On a phone Firestore is not told of the network, and would wait up to a minute to try again. */
export async function reconnectNow(): Promise<void> {
  const { firestore, disableNetwork, enableNetwork } = await database();
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
