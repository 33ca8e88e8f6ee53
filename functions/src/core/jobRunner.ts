import { error as logError } from 'firebase-functions/logger';
import { backOff, HOUR, MINUTE } from '@/domain/durations';
import type { CatchUp, Endpoint } from './area';
import { jobs, LEASE, type JobKind } from './jobs';
import type { ServerServices } from './services';
import { transact } from './transaction';

const JOBS_AT_ONCE = 50;

interface StepResult {
  hasMore: boolean;
  followUps: (() => Promise<void>)[];
}

export class JobRunner {
  constructor(
    private readonly kinds: JobKind<unknown>[],
    private readonly services: ServerServices,
  ) {}

  /** Runs the job to its end, unless it is done, not yet due or in other hands. */
  async run(jobId: string): Promise<void> {
    const running: Promise<void>[] = [];
    try {
      for (let hasLease = false, hasMore = true; hasMore; hasLease = true) {
        const result = await this.step(jobId, hasLease);
        for (const work of result.followUps) {
          running.push(work().catch((error) => logError('The follow-up of a job failed', error)));
        }
        hasMore = result.hasMore;
      }
    } catch (error) {
      await this.postpone(jobId, error);
    } finally {
      await Promise.all(running);
    }
  }

  /** Runs whatever waited for its time, failed or was interrupted, until nothing is due. */
  async runDue(): Promise<void> {
    const due = await jobs().where('dueAt', '<=', this.services.now()).limit(JOBS_AT_ONCE).get();
    if (due.empty) return;
    await Promise.all(due.docs.map(({ id }) => this.run(id)));
    await this.runDue();
  }

  /** The first step takes the lease. Of two runners that begin at once, only one can commit it. */
  private step(jobId: string, hasLease: boolean): Promise<StepResult> {
    return transact(async (tx) => {
      const { services } = this;
      const ref = jobs().doc(jobId);
      const job = await tx.get(ref);
      const now = services.now();
      const followUps: StepResult['followUps'] = [];
      if (!job || (!hasLease && job.dueAt > now)) return { hasMore: false, followUps };
      const kind = this.kinds.find(({ name }) => name === job.kind);
      if (!kind) throw new Error(`No area lists the job ${job.kind}`);

      const afterCommit = (work: () => Promise<void>): void => void followUps.push(work);
      const state = await kind.step(job.state, { tx, jobId, now, services, afterCommit });
      if (state === null) tx.delete(ref);
      else tx.set(ref, { ...job, state, dueAt: now + LEASE });
      return { hasMore: state !== null, followUps };
    });
  }

  private postpone(jobId: string, error: unknown): Promise<void> {
    return transact(async (tx) => {
      const job = await tx.get(jobs().doc(jobId));
      if (!job) return;
      logError(`A ${job.kind} job failed and will be tried again`, error);
      const dueAt = this.services.now() + backOff(job.failures, MINUTE, 6 * HOUR);
      tx.update(jobs().doc(jobId), { dueAt, failures: job.failures + 1 });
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
      async handle(services, { id, after }) {
        const isForLater = after?.dueAt > services.now();
        if (!isForLater) await new JobRunner(kinds, services).run(id);
      },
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
