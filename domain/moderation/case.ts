import { isModeratorsAudience } from '../accounts/audiences';
import type { User } from '../accounts/user';
import type { Byline } from '../byline';
import type { Post } from '../posts/post';
import type { Evidence, ReviewState, Target } from './report';

const REPORTS_THAT_HIDE = 3;

/** `cases/{id}`: all reports on one target, as a row of the queue. It names no reporter. */
export interface Case extends Target, Byline {
  id: string;
  /** The moderators of one municipality. */
  audiences: string[];
  municipalityName: string;
  kind: Evidence['kind'];
  excerpt: string;
  /** Open while reports or an objection wait for a moderator. */
  state: ReviewState;
  /** Who took the target out of sight. For a person, that is a suspension. */
  hiddenBy: 'reports' | 'moderator' | null;
  /** What a hidden post returns to. */
  statusBefore: Exclude<Post['status'], 'hidden'> | null;
  reportCount: number;
  openReportCount: number;
  changedAt: number;
}

export type Verdict = Exclude<ReviewState, 'open'>;

/** `caseLog/{id}`: one step of a case. The byline is of whoever took it, and empty for the server. */
export interface LogEntry extends Byline {
  id: string;
  caseId: string;
  step: Verdict | 'hiddenByReports' | 'objected' | 'carriedOver';
  text: string;
  createdAt: number;
}

export function caseIdOf({ targetType, targetId }: Target): string {
  return `${targetType}_${targetId}`;
}

export function caseLink(caseId: string): `/case/${string}` {
  return `/case/${caseId}`;
}

export function isDueToHide({ targetType, hiddenBy, openReportCount }: Case): boolean {
  return targetType === 'post' && !hiddenBy && openReportCount >= REPORTS_THAT_HIDE;
}

/** The same test that `moderates` makes in firestore.rules. */
export function moderatedAudiences(user: User): string[] {
  const isInOffice = user.role === 'moderator' && !user.suspended;
  return isInOffice ? user.audiences.filter(isModeratorsAudience) : [];
}

export function moderates(user: User): boolean {
  return moderatedAudiences(user).length > 0;
}
