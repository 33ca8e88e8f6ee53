import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { originOf } from '@/dev/addresses';
import { DEMO_LOGINS } from '@/dev/demo/logins';
import { MINUTE } from '@/domain/durations';
import { runDueJobs, startBackend } from './backend';
import { fillWithDemo } from './demoData';
import { requireFreePorts } from './prerequisites';
import { start } from './processes';
import { LOOPBACK, openSandbox, type Sandbox } from './sandbox';
import { Problem, runScript } from './script';

/** Of the emulators' chatter: what the functions print, such as each SMS, and what goes wrong. */
const WORTH_SHOWING = /^> {2}(?!Debugger |For help, |.*"severity":"DEBUG")|\bError\b/;

async function startBackendWithData(sandbox: Sandbox): Promise<void> {
  const keepDataIn = path.join(sandbox.folder, 'data');
  const demoMarker = path.join(sandbox.folder, 'demo-complete');
  // A first start that was interrupted leaves half a demo, and one that was killed leaves none.
  const hasData = existsSync(demoMarker) && existsSync(keepDataIn);
  if (!hasData) {
    for (const stale of [keepDataIn, demoMarker]) rmSync(stale, { recursive: true, force: true });
  }

  console.log('Starting the emulators…');
  await startBackend(sandbox, {
    watch: true,
    keepDataIn,
    onOutput: (line) => WORTH_SHOWING.test(line) && console.log(line),
  });
  if (hasData) return;
  console.log('Filling the empty database with the demo region…');
  await fillWithDemo();
  writeFileSync(demoMarker, '');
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

function printWelcome(): void {
  console.log(`\nTilia is running at ${originOf('app')}\n`);
  console.log('Sign up with any Swiss mobile number, or sign in as:');
  for (const { name, phone, note } of DEMO_LOGINS) console.log(`  ${phone}  ${name}: ${note}`);
  console.log('\nSMS codes appear here and in the app. Ctrl-C saves the data and stops.\n');
}

runScript(async () => {
  const sandbox = openSandbox('dev', process.env.TILIA_HOST || LOOPBACK);
  await requireFreePorts(sandbox, ['app']);
  await startBackendWithData(sandbox);
  setInterval(() => runDueJobs().catch(console.error), MINUTE);

  const expo = startExpo(sandbox);
  void untilAnswering(`http://${LOOPBACK}:${sandbox.ports.app}/status`).then(printWelcome);
  if ((await expo).failed) throw new Problem('Expo has stopped unexpectedly.');
});
