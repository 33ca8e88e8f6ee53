/**
 * `node supervisor.js <parent's id> <program> [arguments]` runs the program, and stops it when the
 * parent is gone. The parent cannot do so itself after a SIGKILL.
 */
const execa = require('execa');

const CHECK_EVERY_MS = 250;
const TIME_TO_STOP_MS = 60_000;

const [parentId, program, ...args] = process.argv.slice(2);

// Pipes lead through here, or the program would crash on its first line to a parent that is gone.
const stdio = ['stdout', 'stderr'].map((name) => (process[name].isTTY ? 'inherit' : 'pipe'));
const child = execa(program, args, { stdio: ['inherit', ...stdio], buffer: false, cleanup: false });
for (const name of ['stdout', 'stderr']) {
  process[name].on('error', () => {});
  child[name]?.on('data', (output) => process[name].write(output));
}

let isStopping = false;

/** Only once, because a second Ctrl-C makes the Firebase CLI quit without saving or stopping Java. */
function stop() {
  if (isStopping) return;
  isStopping = true;
  child.kill('SIGINT');
  setTimeout(() => child.kill('SIGKILL'), TIME_TO_STOP_MS).unref();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
setInterval(() => process.ppid !== Number(parentId) && stop(), CHECK_EVERY_MS).unref();

/** Ends what a detached program has left behind, such as a test runner's workers. */
function stopGroup() {
  try {
    process.kill(-process.pid, 'SIGTERM');
  } catch {
    // Only a detached supervisor leads a group.
  }
}

child.on('exit', (code) => {
  // Expo reports success for an export that was interrupted.
  process.exitCode = isStopping ? 1 : (code ?? 1);
  stopGroup();
});
child.on('error', (error) => {
  console.error(error.message);
  process.exitCode = 1;
});
