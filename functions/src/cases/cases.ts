import { audience, audiencesWhenShown, isForGroups } from '@/domain/accounts/audiences';
import { FORMER_MEMBER, type Byline } from '@/domain/byline';
import type { Comment } from '@/domain/comments/comment';
import { caseIdOf, moderates, rankOf } from '@/domain/moderation/case';
import type { Case, LogEntry, Place } from '@/domain/moderation/case';
import {
  evidenceOfComment,
  evidenceOfPost,
  type Evidence,
  type Target,
} from '@/domain/moderation/report';
import type { Post } from '@/domain/posts/post';
import { municipalityName } from '@/domain/regions';
import { excerpt } from '@/domain/text';
import { users } from '../core/collections';
import type { Context } from '../core/services';
import type { Transaction } from '../core/transaction';
import { readRegion } from '../regions/lookUp';
import { caseLog, cases } from './collections';

const EXCERPT_LENGTH = 140;

/** A change to a case. Each one reads and writes the case, so that they take turns. */
export interface Change extends Context {
  tx: Transaction;
}

/** What a case is about, whose it is, and where it belongs. */
export interface CaseTarget extends Target {
  author: Byline & Partial<Pick<Post, 'authorGroupId' | 'authorGroup'>>;
  /** The post that it is or belongs to. */
  post?: Post;
  place: Place;
  evidence: Evidence;
  isAlert?: boolean;
  /** A moderator reads the case about themselves, where a message would give its reporter away. */
  mustNotBeQuoted?: boolean;
}

/** What a group says where its other editors cannot read, as in a team, is its writer's matter. */
export function groupOf({ author, post }: Pick<CaseTarget, 'author' | 'post'>): Case['group'] {
  const { authorGroupId: id, authorGroup } = author;
  if (!id || !authorGroup || !post) return null;
  const isOpenToEditors =
    !isForGroups(post.visibility) || audiencesWhenShown(post).includes(audience.group(id));
  return isOpenToEditors ? { id, name: authorGroup.name } : null;
}

export function caseTargetOfPost(post: Post): CaseTarget {
  const evidence = evidenceOfPost(post);
  return { targetType: 'post', targetId: post.id, author: post, post, place: post, evidence };
}

export function caseTargetOfComment(comment: Comment, post: Post): CaseTarget {
  const evidence = evidenceOfComment(comment);
  return {
    targetType: 'comment',
    targetId: comment.id,
    author: comment,
    post,
    place: post,
    evidence,
  };
}

/** The target's case, new or with its history, described as the target is now. */
export async function readOrOpenCase(target: CaseTarget, { tx, now }: Change): Promise<Case> {
  const { targetType, targetId, author, place, evidence } = target;
  const { authorUserId, authorName, authorPhotoUrl } = author;
  const id = caseIdOf(target);
  const before = await tx.get(cases().doc(id));
  const isPlaced = before?.municipalityId === place.municipalityId;
  return {
    id,
    targetType,
    targetId,
    state: 'open',
    hiddenBy: null,
    statusBefore: null,
    reportCount: 0,
    openReportCount: 0,
    rank: now,
    ...before,
    ...(isPlaced ? before : await readQueue(place, authorUserId)),
    // A former member's case keeps their id until its erasure, which finds it by that.
    authorUserId: authorUserId ?? before?.authorUserId ?? null,
    authorName,
    authorPhotoUrl,
    group: groupOf(target),
    kind: evidence.kind,
    excerpt: target.mustNotBeQuoted ? '' : excerpt(evidence.title || evidence.body, EXCERPT_LENGTH),
    isAlert: target.isAlert ?? false,
    changedAt: now,
  };
}

export async function readModeratorIds(municipalityId: string): Promise<string[]> {
  const office = audience.moderators(municipalityId);
  const { docs } = await users().where('audiences', 'array-contains', office).get();
  return docs.filter((doc) => moderates(doc.data())).map(({ id }) => id);
}

/** A case goes to the whole region's moderators while its municipality has nobody to decide it. */
export async function readQueue(
  { regionId, municipalityId }: Place,
  authorUserId: string | null,
): Promise<Place & Pick<Case, 'audiences' | 'municipalityName'>> {
  const [region, moderatorIds] = await Promise.all([
    readRegion(regionId),
    readModeratorIds(municipalityId),
  ]);
  const isStaffed = moderatorIds.some((id) => id !== authorUserId);
  return {
    regionId,
    municipalityId,
    municipalityName: municipalityName(region, municipalityId),
    audiences: (isStaffed ? [municipalityId] : region.municipalityIds).map(audience.moderators),
  };
}

export function storeCase(changed: Case, { tx, now }: Change): void {
  const stored = { ...changed, changedAt: now };
  tx.set(cases().doc(changed.id), { ...stored, rank: rankOf(stored) });
}

export function logStep(
  caseId: string,
  entry: Pick<LogEntry, 'step' | 'evidence'> & { text?: string; by?: Byline },
  { tx, now }: Change,
): void {
  const { step, evidence, text = '', by = FORMER_MEMBER } = entry;
  const ref = caseLog().doc();
  const logged = { ...by, id: ref.id, caseId, step, text, createdAt: now };
  tx.set(ref, evidence ? { ...logged, evidence } : logged);
}
