import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import type { z } from 'zod';

import { isRefusalCode, Refusal, type RefusalCode } from '@/domain/refusal';

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const code = isRefusalCode(issue?.message) ? issue.message : 'invalidInput';
  throw new Refusal(code, { field: issue?.path.join('.') ?? '' });
}

const STATUS_OF: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  notSignedIn: 'unauthenticated',
  sessionEnded: 'unauthenticated',
  notVerified: 'permission-denied',
  suspended: 'permission-denied',
  forbidden: 'permission-denied',
  notFound: 'not-found',
  tooOften: 'resource-exhausted',
  busy: 'aborted',
  smsNotSetUp: 'failed-precondition',
  smsFailed: 'unavailable',
};

export function toHttpsError(error: unknown): HttpsError {
  if (error instanceof Refusal) {
    const { code, details } = error;
    return new HttpsError(STATUS_OF[code] ?? 'invalid-argument', code, { ...details, code });
  }
  logError('A call failed', error);
  return new HttpsError('internal', 'internal', { code: 'internal' });
}
