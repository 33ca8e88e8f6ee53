import { error as logError } from 'firebase-functions/logger';
import { backOff, HOUR, MINUTE } from '@/domain/durations';
import type { CatchUp, Endpoint } from './area';
import { jobs, type Job, type JobKind } from './jobs';
import type { ServerServices } from './services';
import { transact } from './transaction';

/** How long a runner may be silent before another takes its job over. */
const LEASE = 2 * MINUTE;
const JOBS_AT_ONCE = 50;

export class JobRunner {
  constructor(
    private readonly kinds: JobKind<unknown>[],
    private readonly services: ServerServices,
  ) {}

  /** Runs the job to its end, unless it is done, not yet due or in other hands. */
  async run(jobId: string): Promise<void> {
    const job = await this.lease(jobId);
    if (!job) return;
    try {
      while (await this.step(jobId));
    } catch (error) {
      logError(`A ${job.kind} job failed and will be tried again`, error);
      const dueAt = this.services.now() + backOff(job.failures, MINUTE, 6 * HOUR);
      await jobs()
        .doc(jobId)
        .update({ dueAt, failures: job.failures + 1 });
    }
  }

  /** Runs whatever waited for its time, failed or was interrupted, until nothing is due. */
  async runDue(): Promise<void> {
    const due = await jobs().where('dueAt', '<=', this.services.now()).limit(JOBS_AT_ONCE).get();
    if (due.empty) return;
    await Promise.all(due.docs.map(({ id }) => this.run(id)));
    await this.runDue();
  }

  private lease(jobId: string): Promise<Job | null> {
    return transact(async (tx) => {
      const now = this.services.now();
      const job = await tx.get(jobs().doc(jobId));
      if (!job || job.dueAt > now) return null;
      tx.update(jobs().doc(jobId), { dueAt: now + LEASE });
      return job;
    });
  }

  /** Tells whether there is more to do. */
  private step(jobId: string): Promise<boolean> {
    return transact(async (tx) => {
      const ref = jobs().doc(jobId);
      const job = await tx.get(ref);
      if (!job) return false;
      const kind = this.kinds.find(({ name }) => name === job.kind);
      if (!kind) throw new Error(`No area lists the job ${job.kind}`);

      const now = this.services.now();
      const state = await kind.step(job.state, { tx, jobId, now, services: this.services });
      if (state === null) tx.delete(ref);
      else tx.set(ref, { ...job, state, dueAt: now + LEASE });
      return state !== null;
    });
  }
}

export function jobEndpoints(kinds: JobKind<unknown>[], catchUps: CatchUp[]): Endpoint[] {
  return [
    {
      kind: 'trigger',
      name: 'startJob',
      collection: 'jobs',
      on: 'created',
      handle: (services, { id }) => new JobRunner(kinds, services).run(id),
    },
    {
      kind: 'schedule',
      name: 'runDueJobs',
      async handle(services) {
        const runner = new JobRunner(kinds, services);
        await Promise.all([runner.runDue(), ...catchUps.map((catchUp) => catchUp(services))]);
      },
    },
  ];
}
