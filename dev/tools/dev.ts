import { setTimeout } from 'node:timers/promises';
import { originOf } from '@/dev/addresses';
import { DEMO_LOGINS } from '@/dev/demo/logins';
import { userIdOf } from '@/dev/demo/userIds';
import type { Ports } from '@/dev/ports';
import { MINUTE } from '@/domain/durations';
import { runDueJobs } from './backend';
import { requireFreePorts } from './prerequisites';
import { start } from './processes';
import { LOOPBACK, openSandbox, type Sandbox } from './sandbox';
import { startBackendWithData } from './savedData';
import { Problem, runScript } from './script';

async function startSchedule(): Promise<void> {
  const run = () => runDueJobs().catch(console.error);
  await run();
  setInterval(run, MINUTE);
}

function startExpo({ ports, host }: Sandbox) {
  const reach = host === LOOPBACK ? '--localhost' : '--lan';
  return start('expo', ['start', 'dev', reach, '--port', String(ports.app)], {
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_TILIA_HOST: host,
      EXPO_PUBLIC_TILIA_PORT_OFFSET: process.env.TILIA_PORT_OFFSET,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      // Lazy bundling cannot serve a dynamic import of a file outside dev/.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      // Or "localhost" may mean ::1 alone.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
  });
}

async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await setTimeout(250);
}

/** Data saved by an earlier release lacks the logins that the demo has gained since. */
async function printWelcome(): Promise<void> {
  console.log(`\nTilia is running at ${originOf('app')}\n`);
  console.log('Sign up with any Swiss mobile number, or sign in as:');
  for (const { name, phone, note } of DEMO_LOGINS) {
    if (await userIdOf(phone).catch(() => null)) console.log(`  ${phone}  ${name}: ${note}`);
  }
  console.log('\nSMS codes appear here and in the app. Ctrl-C saves the data and stops.\n');
}

runScript(async () => {
  const sandbox = openSandbox('dev', process.env.TILIA_HOST || LOOPBACK);
  await requireFreePorts(sandbox, Object.keys(sandbox.ports) as (keyof Ports)[]);

  const expo = startExpo(sandbox);
  const ready = Promise.all([
    startBackendWithData(sandbox).then(startSchedule),
    untilAnswering(`http://${LOOPBACK}:${sandbox.ports.app}/status`),
  ]);
  // In a terminal it is Expo that reads a Ctrl-C, also while the backend is starting.
  await Promise.race([expo, ready.then(printWelcome)]);
  if ((await expo).failed) throw new Problem('Expo has stopped unexpectedly.');
});
