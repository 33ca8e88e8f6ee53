import { audience } from '@/domain/accounts/audiences';
import { FORMER_MEMBER, type Byline } from '@/domain/byline';
import { caseIdOf, type Case, type LogEntry } from '@/domain/moderation/case';
import type { Target } from '@/domain/moderation/report';
import { municipalityName } from '@/domain/regions';
import { excerpt } from '@/domain/text';
import type { Transaction } from '../core/transaction';
import { readRegion } from '../regions/lookUp';
import { caseLog, cases } from './collections';
import type { Finding } from './targets';

const EXCERPT_LENGTH = 140;

/** A change to a case. Each one reads and writes the case, so that they take turns. */
export interface Change {
  tx: Transaction;
  now: number;
}

/** The case of that target, new or with its history, described as the target is now. */
export async function readOrOpenCase(
  { targetType, targetId }: Target,
  { author, place, evidence, mustNotBeQuoted }: Finding,
  { tx, now }: Change,
): Promise<Case> {
  const id = caseIdOf({ targetType, targetId });
  const [before, region] = await Promise.all([tx.get(cases().doc(id)), readRegion(place.regionId)]);
  return {
    id,
    targetType,
    targetId,
    state: 'open',
    hiddenBy: null,
    statusBefore: null,
    reportCount: 0,
    openReportCount: 0,
    ...before,
    authorUserId: author.authorUserId,
    authorName: author.authorName,
    authorPhotoUrl: author.authorPhotoUrl,
    audiences: [audience.moderators(place.municipalityId)],
    municipalityName: municipalityName(region, place.municipalityId),
    kind: evidence.kind,
    excerpt: mustNotBeQuoted ? '' : excerpt(evidence.title || evidence.body, EXCERPT_LENGTH),
    changedAt: now,
  };
}

export function storeCase(changed: Case, { tx, now }: Change): void {
  tx.set(cases().doc(changed.id), { ...changed, changedAt: now });
}

export function logStep(
  caseId: string,
  entry: Pick<LogEntry, 'step'> & { text?: string; by?: Byline },
  { tx, now }: Change,
): void {
  const { step, text = '', by = FORMER_MEMBER } = entry;
  const ref = caseLog().doc();
  tx.set(ref, { ...by, id: ref.id, caseId, step, text, createdAt: now });
}
