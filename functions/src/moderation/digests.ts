import { createHmac } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import { collection } from '../core/collections';
import type { ServerServices } from '../core/services';

const salts = collection<{ salt: string }>('salts');

/** A database may have a salt for its digests. It is no secret, and useless without the key. */
export function saltRef(): DocumentReference<{ salt: string }> {
  return salts().doc('numbers');
}

function hmac(key: string, text: string): string {
  return createHmac('sha256', key).update(text).digest('hex');
}

/** There are so few numbers that anyone could try them all against a digest without a key. */
export function withKey(saltedDigest: string, services: ServerServices): string {
  const key = services.digestKey();
  if (!key) throw new Error('The secret DIGEST_KEY is empty, or not among the `secrets`.');
  return hmac(key, saltedDigest);
}

/** Stands for a number after its account is gone. Those of two purposes cannot be linked. */
export async function digestOfNumber(
  phone: string,
  purpose: string,
  services: ServerServices,
): Promise<string> {
  const { salt = '' } = (await saltRef().get()).data() ?? {};
  return withKey(hmac(salt, `${purpose}/${phone}`), services);
}
