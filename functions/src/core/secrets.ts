import { createHash, randomBytes } from 'node:crypto';

/** Unguessable, and safe in a URL and as a document id. */
export function newSecret(): string {
  return randomBytes(20).toString('hex');
}

export function digest(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
