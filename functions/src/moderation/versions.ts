/** An author can edit what is hidden, so a restore brings back only versions that were reviewed. */
import type { Evidence } from '@/domain/moderation/report';
import { logOf } from '../cases/collections';
import { digest } from '../core/secrets';
import type { Transaction } from '../core/transaction';
import { reportsIn } from './collections';

export function versionOf({ title, body, imageUrls, documentUrls = [] }: Evidence): string {
  return digest(JSON.stringify([title, body, imageUrls, ...documentUrls]));
}

/** The versions that a case shows in its reports and its history. */
export async function readVersionsOnFile(tx: Transaction, caseId: string): Promise<string[]> {
  const [filed, steps] = await Promise.all([tx.query(reportsIn(caseId)), tx.query(logOf(caseId))]);
  return [...filed, ...steps].flatMap((doc) => doc.data().evidence ?? []).map(versionOf);
}
