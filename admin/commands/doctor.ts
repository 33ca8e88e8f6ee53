import type { Command } from 'commander';
import { SECOND } from '@/domain/durations';
import { CLOUD_FUNCTIONS } from '@/functions/src/createFunctions';
import { internationalNumber } from '@/functions/src/people/phoneNumbers';
import { newProbeRef } from '@/functions/src/probes/probes';
import { checkJobs, checkModerators, checkVersion } from '../doctor/data';
import { Deployment, NoAnswer } from '../doctor/deployment';
import { fault, skipped, type Finding } from '../doctor/finding';
import { checkFunction } from '../doctor/functions';
import { checkIndexes } from '../doctor/indexes';
import {
  checkAddress,
  checkDigestKey,
  checkMedia,
  checkPush,
  checkSms,
  checkTokens,
} from '../doctor/services';
import type { Terminal } from '../terminal';

/** By their subject. They run side by side, since several may wait. */
function startChecks(deployment: Deployment, phone?: string): Record<string, Promise<Finding>> {
  return {
    ...Object.fromEntries(CLOUD_FUNCTIONS.map((one) => [one.name, checkFunction(one, deployment)])),
    'Sign-in tokens': checkTokens(deployment),
    DIGEST_KEY: checkDigestKey(deployment),
    'Indexes and expiry': checkIndexes(deployment.project),
    'Stored data': checkVersion(),
    Jobs: checkJobs(),
    Moderators: checkModerators(),
    'Your address': checkAddress(deployment),
    SMS: checkSms(deployment, phone),
    Push: checkPush(deployment, phone),
    Pictures: checkMedia(deployment),
  };
}

function findingOfFailure(error: Error): Finding {
  return error instanceof NoAnswer
    ? skipped(`${error.message}.`)
    : fault(
        `the check failed with "${error.message}".`,
        'See that your Google account has rights in the project.',
      );
}

/** Prints a line for each check, and returns how many found a fault. */
async function report(
  checks: Record<string, Promise<Finding>>,
  print: Terminal['print'],
): Promise<number> {
  const lines = Object.entries(checks).map(([subject, check]) => ({
    subject,
    finding: check.catch(findingOfFailure),
  }));
  let faultCount = 0;
  for (const { subject, finding } of lines) {
    const { verdict, text } = await finding;
    print(`${verdict.padEnd(8)} ${subject}: ${text}`);
    if (verdict === 'FAULT') faultCount += 1;
  }
  return faultCount;
}

export function addDoctorCommand(program: Command, { print, connectAsIs }: Terminal): void {
  program
    .command('doctor')
    .description('check a deployment, and say how to mend each fault')
    .option('--phone <number>', 'also send a real SMS to it, and a push to its account')
    .option('--wait <seconds>', 'how long a trigger or the schedule may take', '75')
    .action(async (options: { phone?: string; wait: string }) => {
      if (!/^\d+$/.test(options.wait)) throw new Error('Give --wait in whole seconds.');
      const phone = options.phone && internationalNumber(options.phone).number;
      const deployment = new Deployment(
        await connectAsIs(),
        newProbeRef(),
        Number(options.wait) * SECOND,
      );

      await deployment.probe.set({ heardBy: [] });
      const faultCount = await report(startChecks(deployment, phone), print);
      await deployment.probe.delete();
      if (faultCount > 0) throw new Error(`Faults found: ${faultCount}.`);
      print('No fault found.');
    });
}
