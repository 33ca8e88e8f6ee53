import type { User } from '@/domain/accounts/user';
import { decideCaseCall, objectToDecisionCall, sendReportCall } from '@/domain/moderation/calls';
import type { ReportSubject } from '@/domain/moderation/calls';
import { moderatedAudiences, type Case, type LogEntry } from '@/domain/moderation/case';
import type { Decision } from '@/domain/moderation/decision';
import type { Report, ReviewState, Target } from '@/domain/moderation/report';
import type { Source } from '@/lib/sync/source';

import { call } from './call';
import { documentSource, listSource } from './sources';

export function queueSource(moderator: User, state: ReviewState): Source<Case> {
  return listSource<Case>({
    collection: 'cases',
    audiences: moderatedAudiences(moderator),
    filters: [['state', '==', state]],
    order: { field: 'changedAt', direction: 'desc', of: (row) => row.changedAt },
  });
}

export function caseSource(caseId: string): Source<Case> {
  return documentSource<Case>('cases', caseId);
}

function newestInCase<Row extends Report | LogEntry>(
  collection: string,
  caseId: string,
): Source<Row> {
  return listSource<Row>({
    collection,
    filters: [['caseId', '==', caseId]],
    order: { field: 'createdAt', direction: 'desc', of: (row) => row.createdAt },
  });
}

export function reportsSource(caseId: string): Source<Report> {
  return newestInCase('reports', caseId);
}

export function caseLogSource(caseId: string): Source<LogEntry> {
  return newestInCase('caseLog', caseId);
}

export function decisionSource(caseId: string): Source<Decision> {
  return documentSource<Decision>('decisions', caseId);
}

export function sendReport(subject: ReportSubject, reason: string): Promise<{ isRepeat: boolean }> {
  return call(sendReportCall, { ...subject, reason });
}

export function hideTarget({ targetType, targetId }: Target, reason: string): Promise<void> {
  return call(decideCaseCall, { targetType, targetId, verdict: 'hidden', reason });
}

export function dismissCase({ targetType, targetId }: Target): Promise<void> {
  return call(decideCaseCall, { targetType, targetId, verdict: 'dismissed' });
}

export function objectToDecision(
  { targetType, targetId }: Target,
  objection: string,
): Promise<void> {
  return call(objectToDecisionCall, { targetType, targetId, objection });
}
