import { dequal } from 'dequal';
import { pictureOf, type Message } from '../chat/message';
import type { Comment } from '../comments/comment';
import { definitionOf } from '../posts/definitions';
import type { Post } from '../posts/post';
import type { MediaStore } from '../services';

export const TARGET_TYPES = ['post', 'comment', 'user', 'message'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export interface Target {
  targetType: TargetType;
  targetId: string;
}

export const REVIEW_STATES = ['open', 'hidden', 'dismissed'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];

export const REPORT_TOPICS = ['abuse', 'untrue', 'privacy', 'spam', 'other'] as const;
export type ReportTopic = (typeof REPORT_TOPICS)[number];

/** A copy of what someone wrote. It is a moderator's only view into forums and chats. */
export interface Evidence {
  kind: 'post' | 'comment' | 'profile' | 'message';
  title: string;
  body: string;
  imageUrls: string[];
  documentUrls?: string[];
  messageId?: string;
}

/** `reports/{id}`: read by its reporter, and by the case's moderators unless it is about them. */
export interface Report extends Target {
  id: string;
  caseId: string;
  /** Null once that account is deleted. */
  reporterId: string | null;
  /** The same for one phone number and case. Null for an account that has lost its number. */
  reporterKey: string | null;
  topic: ReportTopic | null;
  /** In the reporter's words. */
  reason: string;
  evidence: Evidence;
  /** More evidence for the same person's open report. It is not counted. */
  isAddition?: boolean;
  /** The decision that answered it. A later reversal shows in the case. */
  state: ReviewState;
  createdAt: number;
}

export function reportLink(reportId: string): `/reported/${string}` {
  return `/reported/${reportId}`;
}

export function evidenceOfPost(post: Post): Evidence {
  const { title, body, imageUrls, documents = [], documentUrls } = post;
  const names = documents.map(({ name }) => name);
  const paragraphs = [[body], definitionOf(post.type).texts(post), names]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean);
  return {
    kind: 'post',
    title,
    body: paragraphs.join('\n\n'),
    imageUrls,
    ...(names.length > 0 && { documentUrls }),
  };
}

export function evidenceOfComment({ body }: Comment): Evidence {
  return plainEvidence('comment', body);
}

export function evidenceOfMessage(
  message: Message<unknown>,
  media: Pick<MediaStore, 'ownerOf'> | undefined,
): Evidence {
  const evidence = plainEvidence('message', message.text, pictureOf(message, media));
  return { ...evidence, messageId: message.id };
}

export function plainEvidence(
  kind: Evidence['kind'],
  body = '',
  imageUrl?: string | null,
): Evidence {
  return { kind, title: '', body, imageUrls: imageUrl ? [imageUrl] : [] };
}

/** Whether a person's new report adds nothing to an earlier one of theirs on the same target. */
export function repeats(report: Report, earlier: Report): boolean {
  // A profile is reported for what its owner does, which can change while the profile does not.
  if (report.evidence.kind === 'profile' && earlier.state !== 'open') return false;
  return dequal(report.evidence, earlier.evidence);
}
