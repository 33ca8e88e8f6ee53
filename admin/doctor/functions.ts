import { getFirestore } from 'firebase-admin/firestore';
import { MINUTE } from '@/domain/durations';
import type { CloudFunction, Trigger } from '@/functions/src/core/area';
import { heartbeats } from '@/functions/src/probes/probes';
import type { Deployment, NoAnswer } from './deployment';
import { fault, ok, type Finding } from './finding';

const LONGEST_SILENCE = 3 * MINUTE;

const deployCommand = (name: string): string => `\`firebase deploy --only functions:${name}\``;

export function checkFunction(declared: CloudFunction, deployment: Deployment): Promise<Finding> {
  switch (declared.kind) {
    case 'http':
      return checkAnswers(declared.name, deployment);
    case 'trigger':
      return checkTrigger(declared, deployment);
    case 'schedule':
      return checkSchedule(declared.name, deployment);
  }
}

function checkAnswers(name: string, deployment: Deployment): Promise<Finding> {
  return deployment.ask(name, 'address').then(
    () => ok('answers.'),
    ({ status }: NoAnswer) =>
      status === 401 || status === 403
        ? fault(
            'is private.',
            `Run ${deployCommand(name)}. An organisation's policy must allow public services.`,
          )
        : fault(
            status ? `answers with HTTP ${status}.` : 'does not answer.',
            `Run ${deployCommand(name)}, and read its log if that does not help.`,
          ),
  );
}

async function checkTrigger(
  { name, collection, on }: Trigger,
  deployment: Deployment,
): Promise<Finding> {
  const { probe } = deployment;
  // No list shows this document, and its events are delivered although it is gone by then.
  const ref = getFirestore().collection(collection).doc(probe.id);
  await ref.set({});
  if (on === 'updated') await ref.set({ isUpdated: true });
  await ref.delete();

  const hasFired = async (): Promise<boolean> =>
    !!(await probe.get()).data()?.heardBy.includes(name);
  return (await deployment.eventually(hasFired))
    ? ok('is triggered.')
    : fault(
        'is not triggered, as after a restore.',
        `Run \`firebase functions:delete ${name}\`, then ${deployCommand(name)}.`,
      );
}

async function checkSchedule(name: string, deployment: Deployment): Promise<Finding> {
  async function hasRunLately(): Promise<boolean> {
    const heartbeat = (await heartbeats().doc(name).get()).data();
    return !!heartbeat && heartbeat.at > Date.now() - LONGEST_SILENCE;
  }
  if (!(await deployment.eventually(hasRunLately))) {
    return fault(
      'does not run on schedule.',
      `Resume its job in Cloud Scheduler, or run ${deployCommand(name)}.`,
    );
  }
  return ok(
    deployment.project.isEmulated
      ? 'runs, fired by `npm run dev` in place of Cloud Scheduler.'
      : 'runs on schedule.',
  );
}
