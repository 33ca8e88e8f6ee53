import path from 'node:path';
import execa from 'execa';
import { ROOT } from './sandbox';
import { onExit, Problem } from './script';

const SUPERVISOR = path.join(__dirname, 'supervisor.js');

/** Starts a program that gets one Ctrl-C, and time to act on it, however the script ends. */
export function start(
  program: string,
  args: string[],
  options: Omit<execa.Options, 'env'> & { env?: Partial<NodeJS.ProcessEnv> } = {},
): execa.ExecaChildProcess {
  const env = { ...process.env, ...options.env };
  const child = execa(process.execPath, [SUPERVISOR, String(process.pid), program, ...args], {
    cwd: ROOT,
    preferLocal: true,
    reject: false,
    ...options,
    env,
  });
  onExit(() => {
    child.kill('SIGINT');
    return child;
  });
  return child;
}

/** Runs a program to its end, and shows its output only if it fails. */
export async function runQuietly(program: string, args: string[]): Promise<void> {
  const { failed, all } = await start(program, args, { all: true, stdin: 'ignore' });
  if (failed) throw new Problem(`${all}\n\nThis command failed: ${program} ${args.join(' ')}`);
}
