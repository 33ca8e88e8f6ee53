import type { FirebaseError } from 'firebase/app';

import { pathOfCall } from '@/domain/contract';
import { SECOND, withDeadline } from '@/domain/durations';
import { isRefusalCode, Refusal, type RefusalDetails } from '@/domain/refusal';
import { services } from '@/lib/services';

import { database, reconnectNow } from './connection';
import type { CallName, InputOf, ResultOf } from './contracts';
import type { Database } from './database';

const ANSWER_DEADLINE = 20 * SECOND;

/** Calls a Cloud Function. It fails only with a `Refusal`. */
export async function call<Name extends CallName>(
  name: Name,
  input: InputOf<Name>,
): Promise<ResultOf<Name>> {
  const path = pathOfCall({ name });
  const { data } = await requestTo(services().backend, ({ callable }) => callable(path)(input));
  return data as ResultOf<Name>;
}

export function request<Result>(send: (sdk: Database) => Promise<Result>): Promise<Result> {
  return requestTo(database(), send);
}

/** Waits a bounded time for any request to Firebase, and turns its failure into a `Refusal`. */
export function requestTo<Sdk, Result>(
  loading: Sdk | Promise<Sdk>,
  send: (sdk: Sdk) => Promise<Result>,
): Promise<Result> {
  // In two steps, so that a request which gave up waiting for the SDK is not sent after all.
  const answer = withDeadline(Promise.resolve(loading), ANSWER_DEADLINE).then((sdk) =>
    withDeadline(send(sdk), ANSWER_DEADLINE),
  );
  return answer.catch((error: FirebaseError) => {
    if (error.name === 'FirebaseError') throw refusalIn(error);
    // A connection that has died in silence looks alive to the listeners, until they try anew.
    void reconnectNow();
    throw new Refusal('offline');
  });
}

/** How Firestore and Auth say that they got no answer. */
const UNREACHABLE = ['unavailable', 'auth/network-request-failed', 'auth/timeout'];

function refusalIn(error: FirebaseError): Refusal {
  const { code, details } = error as { code: string; details?: RefusalDetails };
  if (code === 'permission-denied') return new Refusal('forbidden');
  // A newer server may know a reason that this release does not.
  if (details?.code)
    return new Refusal(isRefusalCode(details.code) ? details.code : 'internal', details);

  // The SDK gives a call's HTTP status only at the end of its message, and 0 for no answer.
  const status = Number(/\[(\d+)\]$/.exec(error.message)?.[1] ?? 0);
  const isUnanswered = code.startsWith('functions/') ? status === 0 : UNREACHABLE.includes(code);
  if (isUnanswered) return new Refusal('offline');
  reportOnce(status ? `HTTP ${status}` : code);
  return new Refusal(status === 429 || status >= 500 ? 'busy' : 'serverRefused');
}

const reported = new Set<string>();

/** Google answered in Tilia's place: a function is private, missing or down, for example. */
function reportOnce(answer: string): void {
  if (reported.has(answer)) return;
  reported.add(answer);
  // A report holds an error's name, but not its message.
  services().reportFault(Object.assign(new Error(), { name: `The server refused with ${answer}` }));
}
