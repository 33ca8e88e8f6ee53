/** A file's content under AES-GCM. */
export interface Encrypted {
  iv: Uint8Array<ArrayBuffer>;
  bytes: ArrayBuffer;
  /** Null for a text. */
  mimeType: string | null;
}

const ALGORITHM = 'AES-GCM';

export function newSecret(): string {
  return JSON.stringify([...crypto.getRandomValues(new Uint8Array(32))]);
}

export function keyFrom(secret: string): Promise<CryptoKey> {
  const bytes = Uint8Array.from(JSON.parse(secret) as number[]);
  return crypto.subtle.importKey('raw', bytes, ALGORITHM, false, ['encrypt', 'decrypt']);
}

export async function encrypt(content: string | Blob, key: CryptoKey): Promise<Encrypted> {
  const isText = typeof content === 'string';
  const plain = isText ? new TextEncoder().encode(content) : await content.arrayBuffer();
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const bytes = await crypto.subtle.encrypt({ name: ALGORITHM, iv }, key, plain);
  return { iv, bytes, mimeType: isText ? null : content.type };
}

/** Null if it was encrypted with another key. */
export async function decrypt(
  { iv, bytes, mimeType }: Encrypted,
  key: CryptoKey,
): Promise<string | Blob | null> {
  const plain = await crypto.subtle.decrypt({ name: ALGORITHM, iv }, key, bytes).catch(() => null);
  if (!plain) return null;
  return mimeType === null
    ? new TextDecoder().decode(plain)
    : new Blob([plain], { type: mimeType });
}
