import type { z } from 'zod';
import { FIRST_SESSION } from '@/domain/accounts/sessions';
import type { User } from '@/domain/accounts/user';
import type { CallService, Contract } from '@/domain/contract';
import { HOUR } from '@/domain/durations';
import { refuseUnless } from '@/domain/refusal';
import { users } from './collections';
import { parseOrRefuse } from './failures';
import { countUse } from './rateLimit';
import type { Context, ServerServices } from './services';
import { transact, type Transaction } from './transaction';

export interface Caller {
  userId: string | null;
  /** The claim in the caller's ID token, if it has one. */
  sessionId?: string;
  address: string;
}

export interface Callable<Input, Result> {
  kind: 'call';
  name: string;
  service: CallService;
  /** The whole call without HTTP around it, checks included. */
  run(services: ServerServices, caller: Caller, input: Input): Promise<Result>;
}

export interface ResidentContext extends Context, Pick<Caller, 'sessionId'> {
  user: User;
}

/** An ID token outlives its session and its account, so the user document decides. */
export function signedInUser(user: User | undefined, sessionId = FIRST_SESSION): User {
  refuseUnless(user?.phoneVerified, 'notVerified');
  refuseUnless(user.sessions[sessionId], 'sessionEnded');
  return user;
}

/** The caller as a transaction sees them, so that its commit fails if they were signed out meanwhile. */
export async function readCaller(
  tx: Transaction,
  { user, sessionId }: ResidentContext,
): Promise<User> {
  return signedInUser(await tx.get(users().doc(user.id)), sessionId);
}

/** A call that needs no account. Its handler sets its own limits. */
export function publicCall<Schema extends z.ZodType, Result>(
  contract: Contract<Schema, Result>,
  handle: (input: z.output<Schema>, context: Context & Caller) => Promise<NoInfer<Result>>,
): Callable<z.input<Schema>, Result> {
  return {
    kind: 'call',
    name: contract.name,
    service: contract.service,
    run: async (services, caller, input) =>
      handle(parseOrRefuse(contract.input, input), { ...caller, services, now: services.now() }),
  };
}

interface Access<Input> {
  hourlyLimit?: number;
  /** For what a suspension must not stop, such as deleting one's own things or withdrawing. */
  whileSuspended?: boolean | ((input: Input) => boolean);
}

const DEFAULT_HOURLY_LIMIT = 600;

/** A call for verified residents, limited for each of them. */
export function residentCall<Schema extends z.ZodType, Result>(
  contract: Contract<Schema, Result>,
  handle: (input: z.output<Schema>, context: ResidentContext) => Promise<NoInfer<Result>>,
  { hourlyLimit = DEFAULT_HOURLY_LIMIT, whileSuspended = false }: Access<z.output<Schema>> = {},
): Callable<z.input<Schema>, Result> {
  return publicCall(contract, async (input, { userId, sessionId, services, now }) => {
    refuseUnless(userId, 'notSignedIn');
    const isExempt = typeof whileSuspended === 'function' ? whileSuspended(input) : whileSuspended;
    const limit = { key: `${contract.name}/${userId}`, limit: hourlyLimit, period: HOUR };
    const user = await transact(async (tx) => {
      // Asked together, the two documents take one request.
      const [stored, isWithinLimit] = await Promise.all([
        tx.get(users().doc(userId)),
        countUse(tx, [limit], now),
      ]);
      const caller = signedInUser(stored, sessionId);
      refuseUnless(isExempt || !caller.suspended, 'suspended');
      refuseUnless(isWithinLimit, 'tooOften');
      return caller;
    });
    return handle(input, { user, sessionId, services, now });
  });
}
