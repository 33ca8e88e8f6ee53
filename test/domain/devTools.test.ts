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

test('after a SIGKILL, a script’s program gets one Ctrl-C, and can still print as it stops', async () => {
  const program = `
    const line = net.connect(${port}, '${LOOPBACK}');
    process.on('SIGINT', () => {
      process.stdout.write('Saving');
      line.write('interrupted, ');
      setTimeout(() => line.end('saved'), 600);
    });`;
  const script = `require('./dev/tools/processes')
    .start('node', ['--eval', ${JSON.stringify(program)}], { detached: true })`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '--eval', script]);
  const [line] = await once(listener, 'connection');

  parent.kill('SIGKILL');

  expect(await text(line)).toBe('interrupted, saved');
});
