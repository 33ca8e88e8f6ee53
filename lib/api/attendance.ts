import { chunksOf } from '@/domain/chunks';
import type { Attendance } from '@/domain/events/attendance';
import { type AnswerInput, type DaySpan, type SeriesOutcome } from '@/domain/events/calls';
import { TICKS_AT_ONCE, type RollCallEntry, type TableInput } from '@/domain/events/rollCall';
import type { SignUps } from '@/domain/events/signUps';
import type { Identified, Source } from '@/lib/sync/source';
import { call } from './call';
import { callSource } from './callSource';
import { postSource } from './posts';
import { documentSource, listSource, orderedBy } from './sources';

export function ownAttendanceSource(postId: string, userId: string): Source<Attendance> {
  return documentSource<Attendance>('attendance', `${postId}_${userId}`);
}

export function answerSeries(answer: AnswerInput): Promise<SeriesOutcome> {
  return call('answerSeries', answer);
}

export async function declineSpan(span: DaySpan & { reason: string }): Promise<number> {
  return (await call('declineSpan', span)).declinedCount;
}

export function endAbsence(span: DaySpan): Promise<void> {
  return call('endAbsence', span);
}

function newestAnswerSource(postId: string): Source<Attendance> {
  return listSource<Attendance>({
    collection: 'attendance',
    filters: [['postId', '==', postId]],
    order: orderedBy('updatedAt', 'desc'),
    pageSize: 1,
  });
}

/** In the server's order. The post's counts miss a decline, and the newest answer a promotion. */
export function rollCallSource(postId: string): Source<RollCallEntry> {
  const ask = async (): Promise<RollCallEntry[]> => (await call('rollCall', { postId })).entries;
  const changesWith = [postSource(postId), newestAnswerSource(postId)];
  return callSource(`roll call ${postId}`, ask, () => 0, changesWith);
}

export function signUpsSource(postId: string): Source<SignUps & Identified> {
  return documentSource<SignUps>('signUps', postId);
}

export async function answerForMember(userId: string, answer: AnswerInput): Promise<void> {
  await call('answerForMember', { ...answer, userId });
}

export async function remindUnanswered(postId: string): Promise<void> {
  await call('remindUnanswered', { postId });
}

export async function markPresent(
  postId: string,
  entries: RollCallEntry[],
  present: boolean,
): Promise<void> {
  for (const some of chunksOf(entries, TICKS_AT_ONCE)) {
    const people = some.map(({ userId, dependantId }) => ({ userId, dependantId }));
    await call('markPresent', { postId, people, present });
  }
}

export function exportTable(input: TableInput): Promise<{ fileName: string; text: string }> {
  return call('exportTable', input);
}
