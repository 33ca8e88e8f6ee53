import type { User } from '../accounts/user';
import { mayInGroup } from '../groups/roles';
import type { Target } from './report';

/** `cleared` is a dismissal after which there was nothing left to restore. */
const IN_FAVOUR = ['restored', 'released', 'cleared'] as const;

export type Outcome =
  | 'underReview'
  | 'held'
  | 'editedWhileHidden'
  | 'hidden'
  | 'objected'
  | 'upheld'
  | (typeof IN_FAVOUR)[number];

/** `decisions/{caseId}`: the author's view of a case. It names neither reporters nor moderators. */
export interface Decision extends Target {
  id: string;
  /** It is for one person, or for the editors of the group that the target was written as. */
  userId: string | null;
  groupId: string | null;
  excerpt: string;
  outcome: Outcome;
  /** In the moderator's words. */
  reason: string;
  /** In the author's words. */
  objection: string;
  changedAt: number;
}

/** The same test that firestore.rules makes. */
export function concerns(user: User, { userId, groupId }: Decision): boolean {
  return groupId ? mayInGroup(user, groupId, 'postAsGroup') : userId === user.id;
}

export function isInFavour(outcome: Outcome): outcome is (typeof IN_FAVOUR)[number] {
  return IN_FAVOUR.some((one) => one === outcome);
}

/** An objection leads on to `upheld` or `restored`, so each hiding allows one. */
export function mayObject({ outcome }: Decision): boolean {
  return outcome === 'hidden';
}

export function decisionLink(caseId: string): `/decision/${string}` {
  return `/decision/${caseId}`;
}
