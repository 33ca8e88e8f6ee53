import type { Query } from 'firebase-admin/firestore';
import type { Case, LogEntry } from '@/domain/moderation/case';
import type { Decision } from '@/domain/moderation/decision';
import { collection } from '../core/collections';

export const cases = collection<Case>('cases');
export const caseLog = collection<LogEntry>('caseLog');
export const decisions = collection<Decision>('decisions');

export function casesAbout(userId: string): Query<Case> {
  return cases().where('authorUserId', '==', userId);
}

export function logOf(caseId: string): Query<LogEntry> {
  return caseLog().where('caseId', '==', caseId);
}
