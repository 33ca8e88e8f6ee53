import { readableAudiences } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import type { ReportInput, TargetPreview } from '@/domain/moderation/calls';
import { caseIdOf, moderatedAudiences, type Case, type LogEntry } from '@/domain/moderation/case';
import type { Decision } from '@/domain/moderation/decision';
import type { Report, ReviewState, Target } from '@/domain/moderation/report';
import type { Post } from '@/domain/posts/post';
import type { Source } from '@/lib/sync/source';

import { call } from './call';
import { newestPosts } from './posts';
import type { Filter } from './query';
import { documentSource, listSource, MAX_COUNTED, orderedBy } from './sources';

function casesWhere(moderator: User, filter: Filter, pageSize?: number): Source<Case> {
  return listSource<Case>({
    collection: 'cases',
    audiences: moderatedAudiences(moderator),
    filters: [filter],
    order: orderedBy('rank', 'desc'),
    pageSize,
  });
}

export function queueSource(moderator: User, state: ReviewState): Source<Case> {
  return casesWhere(moderator, ['state', '==', state], state === 'open' ? MAX_COUNTED : undefined);
}

export function casesOfAuthorSource(moderator: User, { authorUserId }: Case): Source<Case> {
  return casesWhere(moderator, ['authorUserId', '==', authorUserId]);
}

/** A list, since the rules refuse to watch a case that does not exist yet. */
export function caseOfMessageSource(moderator: User, targetId: string): Source<Case> {
  return casesWhere(moderator, ['id', '==', caseIdOf({ targetType: 'message', targetId })]);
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
    order: orderedBy('createdAt', 'desc'),
  });
}

export function reportsSource(caseId: string): Source<Report> {
  return newestInCase('reports', caseId);
}

export function reportSource(reportId: string): Source<Report> {
  return documentSource<Report>('reports', reportId);
}

export function caseLogSource(caseId: string): Source<LogEntry> {
  return newestInCase('caseLog', caseId);
}

export function decisionSource(caseId: string): Source<Decision> {
  return documentSource<Decision>('decisions', caseId);
}

/** Empty while the post is hidden. */
export function postIfVisibleSource(user: User, postId: string): Source<Post> {
  return newestPosts(readableAudiences(user), [['id', '==', postId]]);
}

export function previewTarget({ targetType, targetId }: Target): Promise<TargetPreview> {
  return call('previewTarget', { targetType, targetId });
}

export function sendReport(report: ReportInput): Promise<{ isRepeat: boolean }> {
  return call('sendReport', report);
}

export function hideTarget({ targetType, targetId }: Target, reason: string): Promise<void> {
  return call('decideCase', { targetType, targetId, verdict: 'hidden', reason });
}

export function dismissCase({ targetType, targetId }: Target, seen?: string | null): Promise<void> {
  return call('decideCase', { targetType, targetId, verdict: 'dismissed', seen });
}

export function objectToDecision(
  { targetType, targetId }: Target,
  objection: string,
): Promise<void> {
  return call('objectToDecision', { targetType, targetId, objection });
}
