/** For the operator's command. All regions share one app, and so one minimum. */
import { regions } from '../core/collections';
import { transact } from '../core/transaction';

export async function readMinAppVersion(): Promise<string | undefined> {
  const { docs } = await regions().orderBy('minAppVersion').limit(1).get();
  return docs[0]?.data().minAppVersion;
}

export function setMinAppVersion(minAppVersion: string): Promise<void> {
  return transact(async (tx) => {
    for (const { ref } of await tx.query(regions())) tx.update(ref, { minAppVersion });
  });
}
