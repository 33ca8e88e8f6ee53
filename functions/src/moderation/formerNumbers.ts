/** Suspensions, blocks and open cases follow a phone number, so that a new account sheds none. */
import { Filter, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { fullName, municipalityOf, type User } from '@/domain/accounts/user';
import { DAY } from '@/domain/durations';
import { plainEvidence } from '@/domain/moderation/report';
import { logStep, readOrOpenCase, storeCase, type CaseTarget, type Change } from '../cases/cases';
import { casesAbout } from '../cases/collections';
import { notifyAuthor } from '../cases/notices';
import { blocks, profiles, users } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import type { Transaction } from '../core/transaction';
import { phoneNumberRef, type PhoneNumber } from '../people/phoneNumbers';
import { formerNumbers, type FormerNumber, type NumberHistory } from './collections';
import { digestOfNumber } from './digests';

export const DIGEST_PURPOSE = 'suspension';

/** Numbers are given to other people in the end. */
const SANCTIONS_KEPT_FOR = 365 * DAY;
const REPORTS_KEPT_FOR = 30 * DAY;

export const NO_HISTORY: NumberHistory = { isSuspended: false, blockerIds: [], reportedIds: [] };

type Heir = Pick<
  User,
  'id' | 'firstName' | 'lastName' | 'regionId' | 'homeMunicipalityId' | 'hostMunicipalityId'
>;

/** Call it as an account is deleted. The operator's command has no key, and leaves it to a job. */
export async function releaseNumber(
  { userId, phone }: PhoneNumber,
  { tx, now, services }: Omit<Change, 'services'> & Partial<Change>,
): Promise<void> {
  const history = await historyOfAccount(tx, userId);
  if (isEmpty(history)) return;
  if (!services) return void enqueue(tx, rememberNumber, { phone, history });
  const change = { tx, now, services };
  const { ref, stored } = await readNumber(phone, change);
  storeHistory(ref, merged(stored, history), null, change);
}

export const rememberNumber: JobKind<{ phone: string; history: NumberHistory }> = {
  name: 'rememberNumber',
  async step({ phone, history: latest }, change) {
    const { tx } = change;
    const { ref, stored, holderId } = await readNumber(phone, change);
    const history = merged(stored, latest);
    // The next account may have been quicker than this job.
    const heir = holderId && (await tx.get(users().doc(holderId)));
    if (!heir) storeHistory(ref, history, null, change);
    else if (await handOver(ref, history, heir, change)) {
      tx.update(users().doc(heir.id), { suspended: true });
    }
    return null;
  },
};

/**
 * Gives a new account what its number comes with, from deleted accounts and from the one that is
 * about to lose it. Tells whether the new account is suspended.
 */
export async function inheritFromNumber(
  heir: Heir,
  phone: string,
  change: Change,
): Promise<boolean> {
  const { ref, stored, holderId } = await readNumber(phone, change);
  const history = holderId ? merged(stored, await historyOfAccount(change.tx, holderId)) : stored;
  return !isEmpty(history) && handOver(ref, history, heir, change);
}

async function handOver(
  ref: DocumentReference<FormerNumber>,
  { isSuspended, blockerIds, reportedIds }: NumberHistory,
  heir: Heir,
  change: Change,
): Promise<boolean> {
  const { tx, now } = change;
  for (const blocker of await tx.getAll(blockerIds.map((id) => profiles().doc(id)))) {
    if (blocker) tx.set(blocks.of(blocker.id).doc(heir.id), { id: heir.id, createdAt: now });
  }
  if (isSuspended) await carryOverSuspension(heir, change);
  storeHistory(ref, { ...NO_HISTORY, reportedIds }, heir.id, change);
  return isSuspended;
}

/** Opens a case that shows nothing of the earlier account, so that the heir can object. */
export async function carryOverSuspension(heir: Heir, change: Change): Promise<void> {
  const target: CaseTarget = {
    targetType: 'user',
    targetId: heir.id,
    author: { authorUserId: heir.id, authorName: fullName(heir), authorPhotoUrl: null },
    place: { regionId: heir.regionId, municipalityId: municipalityOf(heir) },
    evidence: plainEvidence('profile'),
  };
  const opened = await readOrOpenCase(target, change);
  const state = opened.openReportCount > 0 ? 'open' : 'hidden';
  storeCase({ ...opened, state, hiddenBy: 'moderator' }, change);
  logStep(opened.id, { step: 'carriedOver' }, change);
  await notifyAuthor(opened, { outcome: 'hidden' }, change);
}

export function storeHistory(
  ref: DocumentReference<FormerNumber>,
  history: NumberHistory,
  holderId: string | null,
  { tx, now }: Change,
): void {
  const isSanctioned = history.isSuspended || history.blockerIds.length > 0;
  const keptFor = isSanctioned ? SANCTIONS_KEPT_FOR : REPORTS_KEPT_FOR;
  if (isEmpty(history)) tx.delete(ref);
  else tx.set(ref, { ...history, holderId, expiresAt: Timestamp.fromMillis(now + keptFor) });
}

/** Takes a deleted account's id out of every number's history. */
export async function eraseFromFormerNumbers(tx: Transaction, userId: string): Promise<void> {
  const naming = Filter.or(
    Filter.where('blockerIds', 'array-contains', userId),
    Filter.where('reportedIds', 'array-contains', userId),
    Filter.where('holderId', '==', userId),
  );
  const others = (ids: string[]): string[] => ids.filter((id) => id !== userId);
  for (const doc of await tx.query(formerNumbers().where(naming))) {
    const { isSuspended, blockerIds, reportedIds, holderId } = doc.data();
    const rest = { isSuspended, blockerIds: others(blockerIds), reportedIds: others(reportedIds) };
    if (isEmpty(rest)) tx.delete(doc.ref);
    else tx.update(doc.ref, { ...rest, holderId: holderId === userId ? null : holderId });
  }
}

/** Firestore's expiry may take a day or more. */
export function isExpired({ expiresAt }: FormerNumber, now: number): boolean {
  return expiresAt.toMillis() <= now;
}

async function readNumber(
  phone: string,
  { tx, now, services }: Change,
): Promise<{ ref: DocumentReference<FormerNumber>; stored: NumberHistory; holderId?: string }> {
  const ref = formerNumbers().doc(await digestOfNumber(phone, DIGEST_PURPOSE, services));
  const [former, holder] = await Promise.all([tx.get(ref), tx.get(phoneNumberRef(phone))]);
  const stored = former && !isExpired(former, now) ? former : NO_HISTORY;
  return { ref, stored, holderId: holder?.userId };
}

async function historyOfAccount(tx: Transaction, userId: string): Promise<NumberHistory> {
  const [user, blocking, itsCases] = await Promise.all([
    tx.get(users().doc(userId)),
    tx.query(blocks.all().where('id', '==', userId)),
    tx.query(casesAbout(userId)),
  ]);
  return {
    isSuspended: user?.suspended ?? false,
    blockerIds: blocking.flatMap(({ ref }) => ref.parent.parent?.id ?? []),
    reportedIds: itsCases.some((one) => one.data().openReportCount > 0) ? [userId] : [],
  };
}

function merged(one: NumberHistory, other: NumberHistory): NumberHistory {
  return {
    isSuspended: one.isSuspended || other.isSuspended,
    blockerIds: [...new Set([...one.blockerIds, ...other.blockerIds])],
    reportedIds: [...new Set([...one.reportedIds, ...other.reportedIds])],
  };
}

function isEmpty({ isSuspended, blockerIds, reportedIds }: NumberHistory): boolean {
  return !isSuspended && blockerIds.length + reportedIds.length === 0;
}
