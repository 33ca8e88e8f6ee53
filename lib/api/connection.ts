import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { services } from '@/lib/services';

/** On a phone Firestore is not told of the network, and would wait up to a minute to try again. */
export async function reconnectNow(): Promise<void> {
  const { firestore } = services().backend;
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
