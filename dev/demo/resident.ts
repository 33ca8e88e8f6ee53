import type { CodeRequest } from '@/domain/accounts/signIn';
import { fullName } from '@/domain/accounts/user';
import type { SmsService } from '@/domain/services';
import { requestCode, verifyCode } from '@/functions/src/accounts/signIn';
import type { Callable } from '@/functions/src/core/callable';
import type { ServerServices } from '@/functions/src/core/services';

/** Someone who uses the server's own code in this process, for the demo, tests and benchmarks. */
export interface Resident {
  id: string;
  name: string;
  phone: string;
  sessionId?: string;
  call<Input, Result>(callable: Callable<Input, Result>, input: NoInfer<Input>): Promise<Result>;
  /** The same person, acting that many milliseconds in the past. */
  ago(duration: number): Resident;
}

const ADDRESS = '127.0.0.1';

export function clockSetBack(services: ServerServices, duration: number): ServerServices {
  return { ...services, now: () => services.now() - duration };
}

export function acting(
  who: Pick<Resident, 'id' | 'name' | 'phone' | 'sessionId'>,
  services: ServerServices,
): Resident {
  return {
    ...who,
    call: (callable, input) =>
      callable.run(services, { userId: who.id, sessionId: who.sessionId, address: ADDRESS }, input),
    ago: (duration) => acting(who, clockSetBack(services, duration)),
  };
}

export async function signUp(services: ServerServices, request: CodeRequest): Promise<Resident> {
  const { phone } = request;
  const caller = { userId: null, address: ADDRESS };
  let code = '';
  const sms: SmsService = {
    async send(_, message) {
      code = message.replace(/\D/g, '');
    },
  };
  await requestCode.run({ ...services, sms }, caller, request);
  const { user, sessionId } = (
    await verifyCode.run(services, caller, { phone, code, device: 'iPhone' })
  ).account;
  return acting({ id: user.id, name: fullName(user), phone, sessionId }, services);
}
