import { FirebaseError } from 'firebase/app';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import { pathOfCall, type Contract } from '@/domain/contract';
import { SECOND, withDeadline } from '@/domain/durations';
import { isRefusalCode, Refusal, type RefusalDetails } from '@/domain/refusal';
import { services } from '@/lib/services';

import { reconnectNow } from './connection';

const ANSWER_DEADLINE = 20 * SECOND;

/** Calls a Cloud Function. It fails only with a `Refusal`. */
export async function call<Schema extends z.ZodType, Result>(
  contract: Contract<Schema, Result>,
  input: z.input<Schema>,
): Promise<Result> {
  const send = httpsCallable<z.input<Schema>, Result>(
    services().backend.functions,
    pathOfCall(contract),
  );
  return (await answerTo(send(input))).data;
}

/** Waits a bounded time for any request to Firebase, and turns its failure into a `Refusal`. */
export function answerTo<Result>(request: Promise<Result>): Promise<Result> {
  return withDeadline(request, ANSWER_DEADLINE).catch((error: unknown) => {
    // A connection that has died in silence looks alive to the listeners, until they try anew.
    if (!(error instanceof FirebaseError)) void reconnectNow();
    throw refusalIn(error);
  });
}

function refusalIn(error: unknown): Refusal {
  const { code, details } = error as { code?: string; details?: RefusalDetails };
  if (code === 'permission-denied') return new Refusal('forbidden');
  if (!details?.code) return new Refusal('offline');
  // A newer server may know a reason that this release does not.
  return new Refusal(isRefusalCode(details.code) ? details.code : 'internal', details);
}
