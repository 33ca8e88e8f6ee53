import { dequal } from 'dequal';
import { definitionOf } from '../posts/definitions';
import type { Post } from '../posts/post';

export const TARGET_TYPES = ['post', 'comment', 'user'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export interface Target {
  targetType: TargetType;
  targetId: string;
}

export const REVIEW_STATES = ['open', 'hidden', 'dismissed'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];

/** What the reporter saw. It is a moderator's only view into forums and chats. */
export interface Evidence {
  kind: 'post' | 'comment' | 'profile' | 'message';
  title: string;
  body: string;
  imageUrls: string[];
}

/** `reports/{id}`: read by the moderators of its case, unless the case is about them. */
export interface Report extends Target {
  id: string;
  caseId: string;
  /** Null once that account is deleted. */
  reporterId: string | null;
  /** The same for one phone number and case, whichever account holds the number. */
  reporterKey: string;
  reason: string;
  evidence: Evidence;
  /** More evidence for the same person's open report. It is not counted. */
  isAddition?: boolean;
  /** The decision that answered it. A later reversal shows in the case. */
  state: ReviewState;
  createdAt: number;
}

export function evidenceOfPost(post: Post): Evidence {
  const { title, body, imageUrls } = post;
  const texts = [body, ...definitionOf(post.type).texts(post)].filter(Boolean);
  return { kind: 'post', title, body: texts.join('\n'), imageUrls };
}

/** Whether a person's new report adds nothing to an earlier one of theirs on the same target. */
export function repeats(report: Report, earlier: Report): boolean {
  if (report.state === 'hidden' && earlier.state === 'hidden') return true;
  // A profile is reported for what its owner does, which can change while the profile does not.
  if (report.evidence.kind === 'profile' && earlier.state !== 'open') return false;
  return dequal(report.evidence, earlier.evidence);
}
