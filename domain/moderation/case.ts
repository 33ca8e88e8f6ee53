import { isModeratorsAudience, sharesAudience } from '../accounts/audiences';
import type { User } from '../accounts/user';
import type { Byline } from '../byline';
import type { Post } from '../posts/post';
import type { Evidence, ReviewState, Target } from './report';

export const REPORTS_THAT_HIDE = 3;

export type Place = Pick<Post, 'regionId' | 'municipalityId'>;

/** `cases/{id}`: all reports on one target, as a row of the queue. It names no reporter. */
export interface Case extends Target, Byline, Place {
  id: string;
  /** The moderators of its municipality, or of the whole region if it has none. */
  audiences: string[];
  municipalityName: string;
  /** The group that the target was written as. */
  group: { id: string; name: string } | null;
  kind: Evidence['kind'];
  excerpt: string;
  /** Whether the target was an alert in force when the case last looked at it. */
  isAlert: boolean;
  /** Open while reports, an objection or a held text wait for a moderator. */
  state: ReviewState;
  /**
   * What took the target out of sight. For a person, that is a suspension. `edit` is a date of a
   * series that was hidden along with another, and no longer says the same.
   */
  hiddenBy: 'reports' | 'moderator' | 'wordList' | 'edit' | null;
  /** What a hidden post returns to. */
  statusBefore: Exclude<Post['status'], 'hidden'> | null;
  /** Set while the target has been hidden from the start, so that nobody has heard of it. */
  isUnannounced?: boolean;
  reportCount: number;
  openReportCount: number;
  changedAt: number;
  /** The queue's order, highest first: see `rankOf`. */
  rank: number;
}

export type Verdict = Exclude<ReviewState, 'open'>;

/** `caseLog/{id}`: one step of a case. The byline is of whoever took it, and empty for the server. */
export interface LogEntry extends Byline {
  id: string;
  caseId: string;
  step:
    | Verdict
    | 'restored'
    | 'released'
    | 'hiddenByReports'
    | 'held'
    | 'editedWhileHidden'
    | 'objected'
    | 'carriedOver';
  text: string;
  /** What the target said when this step hid it. */
  evidence?: Evidence;
  createdAt: number;
}

export function caseIdOf({ targetType, targetId }: Target): string {
  return `${targetType}_${targetId}`;
}

export function caseLink(caseId: string): `/case/${string}` {
  return `/case/${caseId}`;
}

export function hidingLink({ targetType, targetId }: Target): `/hide?${string}` {
  return `/hide?targetType=${targetType}&targetId=${targetId}`;
}

/** More than any time in milliseconds. */
const ALERT_RANK = 1e14;

/** Open cases of alerts come first, and then the latest. */
export function rankOf(of: Pick<Case, 'isAlert' | 'state' | 'changedAt'>): number {
  return of.changedAt + (of.isAlert && of.state === 'open' ? ALERT_RANK : 0);
}

/** Only a moderator hides an alert in force. */
export function isDueToHide({ targetType, hiddenBy, isAlert, openReportCount }: Case): boolean {
  return targetType === 'post' && !hiddenBy && !isAlert && openReportCount >= REPORTS_THAT_HIDE;
}

/** The same test that `moderates` makes in firestore.rules. */
export function moderatedAudiences(user: User): string[] {
  const isInOffice = user.role === 'moderator' && !user.suspended;
  return isInOffice ? user.audiences.filter(isModeratorsAudience) : [];
}

export function moderates(user: User): boolean {
  return moderatedAudiences(user).length > 0;
}

export function isInQueueOf(user: User, { audiences }: Case): boolean {
  return sharesAudience(moderatedAudiences(user), audiences);
}
