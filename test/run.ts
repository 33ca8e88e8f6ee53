import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { DEV_PROJECT } from '@/dev/ports';
import { startBackend } from '@/dev/tools/backend';
import { startEmulators } from '@/dev/tools/emulators';
import { start } from '@/dev/tools/processes';
import { openSandbox, type Sandbox } from '@/dev/tools/sandbox';
import { Problem, runScript } from '@/dev/tools/script';
import { serveWebBuild } from '@/dev/tools/webBuild';
import { preparePhoneData } from './phone/support/data';

import { complaintAboutIndexes } from './support/indexes';

const jestSuite = (...selection: string[]) => ({
  program: 'jest',
  args: (report: string) => [...selection, '--json', `--outputFile=${report}`],
  count: (report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
  }),
});

const SUITES = {
  domain: jestSuite('--selectProjects', 'domain'),
  server: jestSuite('--selectProjects', 'server'),
  phone: {
    // One platform after the other: both sign in as the demo's people, and a number has one code.
    // Something of the app can outlive the last test and hold Jest open.
    ...jestSuite('--runInBand', '--forceExit', '--ignoreProjects', 'domain', 'server'),
    prepare: preparePhoneData,
  },
  browser: {
    program: 'playwright',
    args: () => ['test', '--reporter=list,json'],
    count: ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }),
  },
};

const usesApp = (suite: string) => suite === 'phone' || suite === 'browser';

async function startWhatIsNeeded(sandbox: Sandbox, suites: string[]) {
  if (suites.includes('browser'))
    await Promise.all([startBackend(sandbox), serveWebBuild(sandbox)]);
  else if (suites.includes('phone')) await startBackend(sandbox);
  else if (suites.includes('server')) await startEmulators(sandbox);
}

async function runSuite(sandbox: Sandbox, name: string, runnerArgs: string[]) {
  const { program, args, count, prepare } = SUITES[name];
  await prepare?.();
  const report = path.join(sandbox.folder, `${name}.json`);
  rmSync(report, { force: true });
  const run = await start(program, [...args(report), ...runnerArgs], {
    stdio: 'inherit',
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
  if (!existsSync(report)) return { passed: 0, failed: 1 };
  const { passed, failed } = count(JSON.parse(readFileSync(report, 'utf8')));
  // A runner can also fail outside any test, as when a file does not compile.
  return { passed, failed: Math.max(failed, Number(run.failed)) };
}

runScript(async ([chosen, ...runnerArgs]) => {
  const all = Object.keys(SUITES);
  if (chosen && !all.includes(chosen)) {
    throw new Problem(`There is no suite "${chosen}": choose one of ${all.join(', ')}.`);
  }
  const suites = chosen ? [chosen] : all;
  const sandbox = openSandbox('test');
  await startWhatIsNeeded(sandbox, suites);

  const sum = { passed: 0, failed: 0 };
  for (const suite of suites) {
    const { passed, failed } = await runSuite(sandbox, suite, runnerArgs);
    sum.passed += passed;
    sum.failed += failed;
  }
  // The server suite's files each check their own project. The app's tests share this one.
  const complaint = suites.some(usesApp) && (await complaintAboutIndexes(DEV_PROJECT));
  if (complaint) {
    console.error(`\n${complaint}`);
    sum.failed += 1;
  }
  console.log(`\n${sum.passed} passed, ${sum.failed} failed`);
  if (sum.failed > 0) process.exitCode = 1;
});
