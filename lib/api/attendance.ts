import { chunksOf } from '@/domain/chunks';
import type { Attendance } from '@/domain/events/attendance';
import {
  answerSeriesCall,
  declineSpanCall,
  type AnswerInput,
  type DaySpan,
  type SeriesOutcome,
} from '@/domain/events/calls';
import {
  answerForMemberCall,
  exportTableCall,
  markPresentCall,
  remindUnansweredCall,
  rollCallCall,
  TICKS_AT_ONCE,
  type RollCallEntry,
  type TableInput,
} from '@/domain/events/rollCall';
import type { Source } from '@/lib/sync/source';
import { call } from './call';
import { callSource } from './callSource';
import { documentSource } from './sources';

export function ownAttendanceSource(postId: string, userId: string): Source<Attendance> {
  return documentSource<Attendance>('attendance', `${postId}_${userId}`);
}

export function answerSeries(answer: AnswerInput): Promise<SeriesOutcome> {
  return call(answerSeriesCall, answer);
}

export async function declineSpan(span: DaySpan & { reason: string }): Promise<number> {
  return (await call(declineSpanCall, span)).declinedCount;
}

/** In the server's order. */
export function rollCallSource(postId: string): Source<RollCallEntry> {
  const ask = async (): Promise<RollCallEntry[]> => (await call(rollCallCall, { postId })).entries;
  return callSource(`roll call ${postId}`, ask, () => 0);
}

export async function answerForMember(userId: string, answer: AnswerInput): Promise<void> {
  await call(answerForMemberCall, { ...answer, userId });
}

export async function remindUnanswered(postId: string): Promise<void> {
  await call(remindUnansweredCall, { postId });
}

export async function markPresent(
  postId: string,
  entries: RollCallEntry[],
  present: boolean,
): Promise<void> {
  for (const some of chunksOf(entries, TICKS_AT_ONCE)) {
    const people = some.map(({ userId, dependantId }) => ({ userId, dependantId }));
    await call(markPresentCall, { postId, people, present });
  }
}

export function exportTable(input: TableInput): Promise<{ fileName: string; text: string }> {
  return call(exportTableCall, input);
}
