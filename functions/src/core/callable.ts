import type { z } from 'zod';
import type { User } from '@/domain/accounts/user';
import type { CallService, Contract } from '@/domain/contract';
import { HOUR } from '@/domain/durations';
import { refuseUnless } from '@/domain/refusal';
import { users } from './collections';
import { parseOrRefuse } from './failures';
import { consumeRateLimit } from './rateLimit';
import type { Context, ServerServices } from './services';

export interface Caller {
  userId: string | null;
  address: string;
}

export interface Callable<Input, Result> {
  kind: 'call';
  name: string;
  service: CallService;
  /** The whole call without HTTP around it, checks included. */
  run(services: ServerServices, caller: Caller, input: Input): Promise<Result>;
}

export interface ResidentContext extends Context {
  user: User;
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
  return publicCall(contract, async (input, { userId, services, now }) => {
    refuseUnless(userId, 'notSignedIn');
    const user = (await users().doc(userId).get()).data();
    refuseUnless(user?.phoneVerified, 'notVerified');
    const isExempt = typeof whileSuspended === 'function' ? whileSuspended(input) : whileSuspended;
    refuseUnless(isExempt || !user.suspended, 'suspended');
    await consumeRateLimit(
      [{ key: `${contract.name}/${userId}`, limit: hourlyLimit, period: HOUR }],
      now,
    );
    return handle(input, { user, services, now });
  });
}
