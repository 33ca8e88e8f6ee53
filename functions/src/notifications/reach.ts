import { FieldValue } from 'firebase-admin/firestore';
import type { AlertReach } from '@/domain/notifications/reach';
import type { Notice } from '@/domain/notifications/notification';
import { collection } from '../core/collections';
import type { Transaction } from '../core/transaction';

export const alertReach = collection<AlertReach>('alertReach');

export function countReach(
  tx: Transaction,
  { postId, broadcastId }: Notice,
  of: 'residents' | 'phones',
  count: number,
): void {
  if (!postId || !broadcastId || count === 0) return;
  tx.update(alertReach().doc(postId), {
    [`broadcasts.${broadcastId}.${of}`]: FieldValue.increment(count),
  });
}
