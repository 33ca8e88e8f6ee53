import { getAuth } from 'firebase-admin/auth';
import type { Account } from '@/domain/accounts/user';
import { users } from '@/functions/src/core/collections';
import { readRegion } from '@/functions/src/regions/lookUp';
import { userIdOf } from './userIds';

/** What `verifyCode` answered when the resident with that number signed up. */
export async function credentialsOf(phone: string): Promise<{ token: string; account: Account }> {
  const userId = await userIdOf(phone);
  const user = (await users().doc(userId).get()).data()!;
  const region = await readRegion(user.regionId);
  return { token: await getAuth().createCustomToken(userId), account: { user, region } };
}
