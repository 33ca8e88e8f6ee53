import { audience } from '@/domain/accounts/audiences';
import { MINUTE } from '@/domain/durations';
import { municipalities, users } from '@/functions/src/core/collections';
import { jobs } from '@/functions/src/core/jobs';
import { isDataCurrent } from '@/functions/src/migrations/migrate';
import { DATA_VERSION } from '@/functions/src/migrations/steps';
import { fault, listed, ok, type Finding } from './finding';

const OVERDUE_AFTER = 10 * MINUTE;

/** Enough to see what is wrong, without reading the whole backlog of an outage. */
const JOBS_READ = 500;

export async function checkVersion(): Promise<Finding> {
  return (await isDataCurrent())
    ? ok(`is current, at version ${DATA_VERSION}.`)
    : fault('is of an earlier release, so the server waits.', 'Run `npm run admin -- migrate`.');
}

export async function checkJobs(): Promise<Finding> {
  const longAgo = Date.now() - OVERDUE_AFTER;
  const [failing, due] = await Promise.all([
    jobs().where('failures', '>', 0).limit(JOBS_READ).get(),
    jobs().where('dueAt', '<', longAgo).limit(JOBS_READ).get(),
  ]);
  // A job that is to start at once is due at 0, and has waited since it was written.
  const overdue = due.docs.filter(
    (job) => (job.data().dueAt || job.updateTime.toMillis()) < longAgo,
  );
  const named = (stuck: typeof overdue): string =>
    listed(stuck.map((job) => `${job.data().kind} ${job.id}`));

  if (!failing.empty) {
    return fault(
      `these fail: ${named(failing.docs)}.`,
      'Find "job failed" in the log and mend the cause. Set their `dueAt` to 0 to try again at once.',
    );
  }
  return overdue.length > 0
    ? fault(`these are overdue: ${named(overdue)}.`, 'Read the log of runDueJobs.')
    : ok('none is stuck.');
}

export async function checkModerators(): Promise<Finding> {
  const [places, appointed] = await Promise.all([
    municipalities().get(),
    users().where('role', '==', 'moderator').get(),
  ]);
  if (places.empty)
    return fault('there is no region yet.', 'Run `npm run admin -- region import`.');

  const offices = appointed.docs
    .map((doc) => doc.data())
    .flatMap(({ suspended, audiences }) => (suspended ? [] : audiences));
  const unmoderated = places.docs
    .filter(({ id }) => !offices.includes(audience.moderators(id)))
    .map((place) => `${place.data().name} (${place.id})`);
  return unmoderated.length > 0
    ? fault(`none in ${listed(unmoderated)}.`, 'Run `npm run admin -- moderator appoint` for each.')
    : ok('every municipality has one or more.');
}
