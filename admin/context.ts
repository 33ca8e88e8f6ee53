import type { Context } from '@/functions/src/core/callable';
import { DEFAULT_SMS_POLICY } from '@/functions/src/core/services';

/** The command sends and removes nothing itself. It leaves jobs, which the deployed server runs. */
export function operatorContext(): Context {
  return {
    now: Date.now(),
    services: { now: Date.now, smsPolicy: DEFAULT_SMS_POLICY, functionUrl: (name) => name },
  };
}
