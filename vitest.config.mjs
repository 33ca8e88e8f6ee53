import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

const testsIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => `${folder}/${name}`)
    .filter((file) => file.endsWith('.test.ts'));

const mocksModules = (file) => readFileSync(file, 'utf8').includes('vi.mock(');

/** Projects do not extend the root's options, since `--maxWorkers` would then have no effect. */
const projectWith = (options) => ({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    runner: './vitest.runner.mjs',
    globals: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    ...options,
  },
});

/** Files share their workers. One that mocks a module gets its own, since a mock would stay. */
function suite(name, folders) {
  const files = folders.flatMap(testsIn);
  const mocking = files.filter(mocksModules);
  return [
    projectWith({ name, include: files, exclude: mocking, isolate: false }),
    projectWith({ name: `${name}, with mocks`, include: mocking }),
  ];
}

const isLong = ({ moduleId }) =>
  /\/(leaks|callables|steps|storedData|storedDemo)\.test/.test(moduleId);

const isIsolated = ({ project }) => project.config.isolate;

/**
 * Leaves no worker alone with a long file at the end. A first run would go by the files' sizes.
 * Isolated files come before all others, since each would end a shared worker.
 */
class LongFirst extends BaseSequencer {
  async sort(files) {
    return (await super.sort(files)).sort(
      (a, b) => isIsolated(b) - isIsolated(a) || isLong(b) - isLong(a),
    );
  }
}

/** The suites that run in Node. Run through `npm test`, which starts the emulators for `server`. */
export default defineConfig({
  test: {
    projects: [
      ...suite('domain', ['test/domain']),
      ...suite('server', ['test/server', 'test/rules']),
    ],
    sequence: { sequencer: LongFirst },
    // A worker of the server suite waits for the emulator more than half of its time.
    maxWorkers: Math.min(availableParallelism() + 1, 8),
    // Tests make services fail on purpose, and the server logs that.
    silent: 'passed-only',
    slowTestThreshold: 10_000,
    reporters: ['default', 'json'],
  },
});
