import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { requireFreePorts } from '@/dev/tools/prerequisites';
import { LOOPBACK } from '@/dev/tools/sandbox';

let listener, port;

beforeEach(async () => {
  listener = createServer().listen(0, LOOPBACK);
  await once(listener, 'listening');
  port = listener.address().port;
});
afterEach(() => once(listener.close(), 'close'));

test('a taken port names the process that holds it', async () => {
  const sandbox = { ports: { app: port }, listenOn: LOOPBACK };
  await expect(requireFreePorts(sandbox, ['app'])).rejects.toThrow(
    `${port} by process ${process.pid}: `,
  );
});

/** Kills a script once its program has connected, and returns what that says until it hangs up. */
async function lastWordsOf(program) {
  const script = `require('./dev/tools/processes')
    .start('node', ['--eval', ${JSON.stringify(program)}], { detached: true })`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '--eval', script]);
  const [line] = await once(listener, 'connection');
  parent.kill('SIGKILL');
  return text(line);
}

test('after a SIGKILL, a script’s program gets one Ctrl-C, and can still print as it stops', async () => {
  const program = `
    const line = net.connect(${port}, '${LOOPBACK}');
    process.on('SIGINT', () => {
      process.stdout.write('Saving');
      line.write('interrupted, ');
      setTimeout(() => line.end('saved'), 600);
    });`;
  expect(await lastWordsOf(program)).toBe('interrupted, saved');
});

test('a worker that the program leaves behind is ended too', async () => {
  const worker = `
    const line = net.connect(${port}, '${LOOPBACK}');
    process.on('SIGTERM', () => line.end('ended'));`;
  const program = `child_process.spawn('node', ['--eval', ${JSON.stringify(worker)}])`;
  expect(await lastWordsOf(program)).toBe('ended');
});
