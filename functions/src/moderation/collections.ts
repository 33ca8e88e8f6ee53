import type { Query, Timestamp } from 'firebase-admin/firestore';
import type { Report } from '@/domain/moderation/report';
import { collection } from '../core/collections';

export const reports = collection<Report>('reports');

export function reportsIn(caseId: string): Query<Report> {
  return reports().where('caseId', '==', caseId);
}

export function openReportsIn(caseId: string): Query<Report> {
  return reportsIn(caseId).where('state', '==', 'open');
}

/** What a phone number's next account takes over from its earlier ones. */
export interface NumberHistory {
  isSuspended: boolean;
  blockerIds: string[];
  /** The earlier accounts that left with reports still open. */
  reportedIds: string[];
}

/** `formerNumbers/{the number's keyed digest}`. Firestore's expiry removes it. */
export interface FormerNumber extends NumberHistory {
  /** The account that has the number now. */
  holderId: string | null;
  expiresAt: Timestamp;
}

export const formerNumbers = collection<FormerNumber>('formerNumbers');
