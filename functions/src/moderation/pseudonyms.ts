import { createHmac } from 'node:crypto';
import { collection } from '../core/collections';
import { newSecret } from '../core/secrets';
import { transact } from '../core/transaction';
import { numberOf } from '../people/phoneNumbers';

const serverKeys = collection<{ key: string }>('serverKeys');

function readOrMakeKey(): Promise<string> {
  return transact(async (tx) => {
    const ref = serverKeys().doc('pseudonyms');
    const stored = await tx.get(ref);
    const key = stored?.key ?? newSecret();
    if (!stored) tx.set(ref, { key });
    return key;
  });
}

/**
 * Stands for a number after its account is gone. It is keyed, because there are so few numbers that
 * anyone could try them all against a plain digest. Those of two purposes cannot be linked.
 */
export async function pseudonymOfNumber(phone: string, purpose: string): Promise<string> {
  const key = await readOrMakeKey();
  return createHmac('sha256', key).update(`${purpose}/${phone}`).digest('hex');
}

/** Undefined once the account is deleted. */
export async function pseudonymOfUser(
  userId: string,
  purpose: string,
): Promise<string | undefined> {
  const { docs } = await numberOf(userId).limit(1).get();
  return docs[0] && pseudonymOfNumber(docs[0].data().phone, purpose);
}
