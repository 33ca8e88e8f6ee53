import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { SERVER_LOCATION } from '@/domain/deployment';
import * as areas from './areas';
import type { CloudFunction } from './core/area';
import { callServices } from './core/callServices';
import { jobEndpoints } from './core/jobRunner';
import type { ServerServices } from './core/services';
import { deploy, type Secrets } from './deploy';
import { MigrationGate } from './migrations/gate';

export const JOB_KINDS = Object.values(areas).flatMap((area) => area.jobs);
const CATCH_UPS = Object.values(areas).flatMap((area) => area.catchUp ?? []);

export const ENDPOINTS = [
  ...Object.values(areas).flatMap((area) => area.endpoints),
  ...jobEndpoints(JOB_KINDS, CATCH_UPS),
];

export const CLOUD_FUNCTIONS: CloudFunction[] = [
  ...callServices(ENDPOINTS.filter((endpoint) => endpoint.kind === 'call')),
  ...ENDPOINTS.filter((endpoint) => endpoint.kind !== 'call'),
];

const SIGN_IN_FUNCTIONS = ['requestCode', 'verifyCode'];

const OPTIONS: GlobalOptions = {
  region: SERVER_LOCATION,
  // The usual 60 would cut off a large import, or a transaction that needs all its attempts.
  timeoutSeconds: 300,
  // A new project's quota may refuse the usual 100. Each instance serves 80 calls at once.
  maxInstances: 10,
  memory: '512MiB',
};

/** What an operator's services need of Firebase. */
interface Options extends GlobalOptions {
  /** Held only by the functions for signing in. Every function holds `secrets`. */
  smsSecrets?: Secrets;
}

/** Every Cloud Function by name, working with the services that the entry point hands in. */
export function createFunctions(
  services: ServerServices,
  { secrets = [], smsSecrets = [], ...options }: Options = {},
): Record<string, object> {
  setGlobalOptions({ ...OPTIONS, ...options });
  const gate = new MigrationGate();
  const withSms = { gate, services, secrets: [...secrets, ...smsSecrets] };
  const withoutSms = { gate, services: { ...services, sms: undefined }, secrets };
  return Object.fromEntries(
    CLOUD_FUNCTIONS.map((one) => [
      one.name,
      deploy(one, SIGN_IN_FUNCTIONS.includes(one.name) ? withSms : withoutSms),
    ]),
  );
}
