import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import type { Endpoint } from '../core/endpoint';
import type { JobKind } from './job';
import { JobRunner } from './runner';

/** The most that an event-driven function may take. */
const timeoutSeconds = 540;

export function jobEndpoints(kinds: JobKind<unknown>[]): Endpoint[] {
  return [
    {
      name: 'startJob',
      deploy: (services) =>
        onDocumentCreated({ document: 'jobs/{jobId}', timeoutSeconds }, ({ params }) =>
          new JobRunner(kinds, services).run(params.jobId),
        ),
    },
    {
      name: 'runDueJobs',
      deploy: (services) =>
        onSchedule({ schedule: 'every 1 minutes', timeoutSeconds }, () =>
          new JobRunner(kinds, services).runDue(),
        ),
    },
  ];
}
