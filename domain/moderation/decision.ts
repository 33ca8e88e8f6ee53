import type { Target } from './report';

export type Outcome = 'underReview' | 'hidden' | 'objected' | 'upheld' | 'restored';

/** `decisions/{caseId}`: the author's view of a case. It names neither reporters nor moderators. */
export interface Decision extends Target {
  id: string;
  userId: string;
  excerpt: string;
  outcome: Outcome;
  /** In the moderator's words. */
  reason: string;
  /** In the author's words. */
  objection: string;
  changedAt: number;
}

/** An objection leads on to `upheld` or `restored`, so each hiding allows one. */
export function mayObject({ outcome }: Decision): boolean {
  return outcome === 'hidden';
}

export function decisionLink(caseId: string): `/decision/${string}` {
  return `/decision/${caseId}`;
}
