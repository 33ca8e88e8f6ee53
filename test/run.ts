import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { DEV_PROJECT } from '@/dev/ports';
import { startBackend } from '@/dev/tools/backend';
import { startEmulators } from '@/dev/tools/emulators';
import { openGate } from '@/dev/tools/gate';
import { runQuietly, start } from '@/dev/tools/processes';
import { LOOPBACK, openSandbox, type Sandbox } from '@/dev/tools/sandbox';
import { Problem, runScript } from '@/dev/tools/script';
import { serveWebBuild } from '@/dev/tools/webBuild';
import { complaintAboutIndexes } from './support/indexes';

/** Jest and Vitest write the same report. */
const count = (report) => ({ passed: report.numPassedTests, failed: report.numFailedTests });

const nodeSuite = (name: string) => ({
  program: 'vitest',
  args: (report: string) => ['run', `--project=${name}*`, `--outputFile=${report}`],
  count,
});

const startGatedBackend = async (sandbox: Sandbox) => startBackend(await openGate(sandbox));

// On demand, because it loads the whole server.
const preparePhoneData = async () => (await import('./phone/support/data')).preparePhoneData();

/** `prepare` starts what a suite needs when it runs alone. */
const SUITES = {
  domain: nodeSuite('domain'),
  server: { ...nodeSuite('server'), prepare: startEmulators },
  phone: {
    program: 'jest',
    // One platform after the other: both sign in as the demo's people, and a number has one code.
    // Something of the app can outlive the last test and hold Jest open.
    args: (report: string) => ['--runInBand', '--forceExit', '--json', `--outputFile=${report}`],
    count,
    prepare: (sandbox: Sandbox) => startGatedBackend(sandbox).then(preparePhoneData),
  },
  browser: {
    program: 'playwright',
    args: () => ['test', '--reporter=list,json'],
    count: ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }),
    // The tests' own writes pass the gate too.
    env: ({ ports }: Sandbox) => ({ FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}` }),
    async prepare(sandbox: Sandbox, args: string[]) {
      await Promise.all([startGatedBackend(sandbox), serveWebBuild(sandbox)]);
      // Or screens.spec.ts would fill in the demo while the other tests wait for their writes.
      if (args.length === 0) await (await import('./support/demo')).openDemo();
    },
  },
};

/** A suite `inBackground` returns its output instead of printing it. */
async function runSuite(
  sandbox: Sandbox,
  name: string,
  { suite = SUITES[name], args = [], inBackground = false } = {},
) {
  const report = path.join(sandbox.folder, `${name}.json`);
  rmSync(report, { force: true });
  const startedAt = process.uptime();
  const run = await start(suite.program, [...suite.args(report), ...args], {
    stdio: inBackground ? 'pipe' : 'inherit',
    all: true,
    detached: true,
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report, ...suite.env?.(sandbox) },
  });
  const { passed, failed } = existsSync(report)
    ? suite.count(JSON.parse(readFileSync(report, 'utf8')))
    : { passed: 0, failed: 1 };
  return {
    name,
    passed,
    // A runner can also fail outside any test, as when a file does not compile.
    failed: Math.max(failed, Number(run.failed)),
    seconds: process.uptime() - startedAt,
    output: run.all,
  };
}

async function runAlone(sandbox: Sandbox, name: string, args: string[]) {
  if (!Object.hasOwn(SUITES, name)) {
    const names = Object.keys(SUITES).join(', ');
    throw new Problem(`There is no suite "${name}": choose one of ${names}.`);
  }
  await SUITES[name].prepare?.(sandbox, args);
  return [await runSuite(sandbox, name, { args })];
}

/** Each suite waits only for what it uses. The phone's takes one core, so it runs beside the rest. */
function runAll(sandbox: Sandbox) {
  const backend = startGatedBackend(sandbox);
  const demo = backend.then(preparePhoneData);
  const webBuild = serveWebBuild(sandbox);
  // Playwright compiles the specs on one core, and keeps them. Later, the other cores would wait.
  const specs = backend.then(() => runQuietly('playwright', ['test', '--list']));
  const after = (steps, name: string, options?) =>
    Promise.all(steps).then(() => runSuite(sandbox, name, options));

  // It has until the emulators are up, and each further worker would load all the code again.
  const domain = runSuite(sandbox, 'domain', { args: ['--maxWorkers=2'] });
  const server = after([domain, backend], 'server');
  const phone = after([demo], 'phone', { inBackground: true });
  // The server's tests wait much for the emulator, which leaves room for some of the browser's.
  const early = after([phone, webBuild, specs], 'browser-early', {
    suite: SUITES.browser,
    args: ['--project=early', '--workers=2'],
    inBackground: true,
  });
  const browser = after([server, demo, webBuild, specs], 'browser', { args: ['--project=main'] });
  return Promise.all([domain, server, phone, early, browser]);
}

const timeLine = (name: string, seconds: number) =>
  `${name.padEnd(14)}${seconds.toFixed().padStart(4)} s`;

runScript(async ([chosen, ...args]) => {
  const sandbox = openSandbox('test');
  const results = await (chosen ? runAlone(sandbox, chosen, args) : runAll(sandbox));

  const sum = { passed: 0, failed: 0 };
  for (const { passed, failed, output } of results) {
    if (output) console.log(`\n${output}`);
    sum.passed += passed;
    sum.failed += failed;
  }
  // The server suite checks its own projects. The app's tests share this one.
  const usedApp = results.some(({ name }) => name === 'phone' || name === 'browser');
  const complaint = usedApp && (await complaintAboutIndexes(DEV_PROJECT));
  if (complaint) {
    console.error(`\n${complaint}`);
    sum.failed += 1;
  }

  console.log();
  for (const { name, seconds, failed } of results) {
    console.log(timeLine(name, seconds), failed > 0 ? ' FAILED' : ' ok');
  }
  console.log(`${timeLine('in all', process.uptime())}\n`);
  console.log(`${sum.passed} passed, ${sum.failed} failed`);
  if (sum.failed > 0) process.exitCode = 1;
});
