import type { Credentials } from '@/domain/accounts/sessions';
import { credentialsFor, newSession, openSession } from '@/functions/src/accounts/sessions';
import { users } from '@/functions/src/core/collections';
import { transact } from '@/functions/src/core/transaction';
import { userIdOf } from './userIds';

/** Signs in one more device of the resident with that number, with no code and no notice. */
export async function credentialsOf(phone: string): Promise<Credentials> {
  const ref = users().doc(await userIdOf(phone));
  const session = newSession('Browser', Date.now());
  return credentialsFor(
    await transact(async (tx) => openSession(tx, (await tx.get(ref))!, session)),
  );
}
