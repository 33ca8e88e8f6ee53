import type { Query } from 'firebase-admin/firestore';

import type { Case, LogEntry } from '@/domain/moderation/case';
import type { Decision } from '@/domain/moderation/decision';
import type { Report } from '@/domain/moderation/report';

import { collection } from '../core/collections';

export const cases = collection<Case>('cases');
export const reports = collection<Report>('reports');
export const caseLog = collection<LogEntry>('caseLog');
export const decisions = collection<Decision>('decisions');

/** Filed under the number's pseudonym, so that a suspension outlasts the account. */
export const suspendedNumbers = collection<{ since: number }>('suspendedNumbers');

export function reportsIn(caseId: string): Query<Report> {
  return reports().where('caseId', '==', caseId);
}

export function logOf(caseId: string): Query<LogEntry> {
  return caseLog().where('caseId', '==', caseId);
}

export function openReportsShowing(postPictureUrl: string): Query<Report> {
  return reports()
    .where('evidence.imageUrls', 'array-contains', postPictureUrl)
    .where('evidence.kind', '==', 'post')
    .where('state', '==', 'open');
}
