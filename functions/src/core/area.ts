import type { JobKind } from '../jobs/job';
import type { Endpoint } from './endpoint';

/** What one folder of the server contributes. */
export interface Area {
  endpoints: Endpoint[];
  jobs: JobKind<unknown>[];
}
