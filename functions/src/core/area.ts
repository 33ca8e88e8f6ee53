import type { JobKind } from './jobs';
import type { ServerServices } from './services';

/** What one folder of the server contributes. */
export interface Area {
  endpoints: Endpoint[];
  jobs: JobKind<unknown>[];
}

/** One Cloud Function: a callable, an HTTP function, a trigger or a schedule. */
export interface Endpoint {
  name: string;
  deploy(services: ServerServices): object;
}
