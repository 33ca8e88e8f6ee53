import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { SERVER_LOCATION } from '@/domain/deployment';
import * as areas from './areas';
import { jobEndpoints } from './core/jobRunner';
import type { ServerServices } from './core/services';

export const JOB_KINDS = Object.values(areas).flatMap((area) => area.jobs);

export const ENDPOINTS = [
  ...Object.values(areas).flatMap((area) => area.endpoints),
  ...jobEndpoints(JOB_KINDS),
];

const OPTIONS: GlobalOptions = {
  region: SERVER_LOCATION,
  // The usual 60 would cut off a large import, or a transaction that needs all its attempts.
  timeoutSeconds: 300,
  // A new project's quota may refuse the usual 100. Each instance serves 80 calls at once.
  maxInstances: 10,
  memory: '512MiB',
};

/**
 * Every Cloud Function by name, working with the services that the entry point hands in.
 * `options` is for what those services need of Firebase, such as their `secrets`.
 */
export function createFunctions(
  services: ServerServices,
  options?: GlobalOptions,
): Record<string, object> {
  setGlobalOptions({ ...OPTIONS, ...options });
  return Object.fromEntries(ENDPOINTS.map((one) => [one.name, one.deploy(services)]));
}
