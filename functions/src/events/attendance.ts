/** An event's sign-ups decide. Each answer is repeated for the event's readers, and for its person. */
import { dequal } from 'dequal';
import type { DocumentReference } from 'firebase-admin/firestore';
import { ownEventAnswers, type Answer } from '@/domain/events/answer';
import { eventStamp, shownAnswer, type Attendance } from '@/domain/events/attendance';
import type { EventPost } from '@/domain/events/eventPost';
import { askedAudiences } from '@/domain/events/rollCall';
import { answersIn, NO_SIGN_UPS, type SignUps } from '@/domain/events/signUps';
import { collection, signUps } from '../core/collections';
import { readMembers } from '../core/memberships';
import type { Transaction } from '../core/transaction';
import { setOwnAnswer } from '../postBase/ownAnswers';

export const attendance = collection<Attendance>('attendance');

/** Whose answer is given, with what the sign-ups do not hold. A first answer needs all of that. */
type Signature = Pick<Attendance, 'userId'> & Partial<Attendance>;

export interface SignUpsChange {
  before: SignUps;
  after: SignUps;
  signatures?: Signature[];
}

export function attendanceRef(postId: string, userId: string): DocumentReference<Attendance> {
  return attendance().doc(`${postId}_${userId}`);
}

export async function readSignUps(tx: Transaction, postId: string): Promise<SignUps> {
  return (await tx.get(signUps().doc(postId))) ?? NO_SIGN_UPS;
}

/** The members who are asked to the event and have not answered. */
export async function readSilentIds(
  tx: Transaction,
  post: EventPost,
  signUps: SignUps,
): Promise<string[]> {
  const answers = answersIn(signUps);
  const members = await readMembers(tx, askedAudiences(post));
  return members.map(({ id }) => id).filter((id) => !answers.get(id)?.state);
}

/** Runs `work` just before the commit, so that the sign-ups of all its dates come in one request. */
export function withSignUps(
  tx: Transaction,
  postId: string,
  work: (stored: SignUps) => void,
): void {
  tx.gather('signUps', { postId, work }, async (all) => {
    const stored = await tx.getAll(all.map((one) => signUps().doc(one.postId)));
    all.forEach((one, index) => one.work(stored[index] ?? NO_SIGN_UPS));
  });
}

/** Writes the sign-ups, and the copies of each answer that has changed. */
export function storeSignUps(tx: Transaction, post: EventPost, change: SignUpsChange): void {
  const { before, after, signatures = [] } = change;
  if (signatures.length === 0 && dequal(before, after)) return;
  tx.set(signUps().doc(post.id), after);

  const [known, current] = [answersIn(before), answersIn(after)];
  for (const [userId, answer] of current) {
    const signed = signatures.find((one) => one.userId === userId);
    if (signed || !dequal(answer, known.get(userId)))
      copyAnswer(tx, post, answer, signed ?? { userId });
  }
  for (const userId of known.keys()) if (!current.has(userId)) deleteAnswer(tx, post.id, userId);
}

export function copyAnswer(
  tx: Transaction,
  post: EventPost,
  answer: Answer,
  signature: Signature,
): void {
  const ref = attendanceRef(post.id, signature.userId);
  const [stamp, shown] = [eventStamp(post), shownAnswer(answer)];
  const noReason = shown.state !== 'declined' && { reason: '' };
  const groupIds = [...new Set([post.authorGroupId ?? [], post.groupIds].flat())];
  const ids = { id: ref.id, postId: post.id, groupIds };
  tx.upsert(ref, { ...signature, ...stamp, ...shown, ...noReason, ...ids });
  setOwnAnswer(
    tx,
    ownEventAnswers,
    { postId: post.id, userId: signature.userId },
    { ...answer, ...stamp },
  );
}

export function deleteAnswer(tx: Transaction, postId: string, userId: string): void {
  tx.delete(attendanceRef(postId, userId));
  setOwnAnswer(tx, ownEventAnswers, { postId, userId }, null);
}
