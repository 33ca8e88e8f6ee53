import { setGlobalOptions } from 'firebase-functions/options';

import { SERVER_LOCATION } from '@/domain/deployment';

import * as areas from './areas';
import type { ServerServices } from './core/services';
import { jobEndpoints } from './jobs/endpoints';

export const JOB_KINDS = Object.values(areas).flatMap((area) => area.jobs);

export const ENDPOINTS = [
  ...Object.values(areas).flatMap((area) => area.endpoints),
  ...jobEndpoints(JOB_KINDS),
];

/** The usual 60 would cut off a large import, or a transaction that needs all its attempts. */
const timeoutSeconds = 300;

/** Every Cloud Function by name, working with the services that the entry point hands in. */
export function createFunctions(services: ServerServices): Record<string, object> {
  setGlobalOptions({ region: SERVER_LOCATION, timeoutSeconds });
  return Object.fromEntries(ENDPOINTS.map((one) => [one.name, one.deploy(services)]));
}
