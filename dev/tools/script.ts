import { constants } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import findProcess from 'find-process';
import { SECOND } from '../../domain/durations';

/** Something that the person at the terminal can put right. It is printed without a stack. */
export class Problem extends Error {}

type Cleanup = () => unknown;

/** Turns off every default of Expo, Firebase and npm that would reach beyond this computer. */
const NO_OUTSIDE_TRAFFIC = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

const cleanups: Cleanup[] = [];
let exiting = false;

/** Runs when the script ends, fails or is interrupted: the last one registered first. */
export function onExit(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function exit(code: number): Promise<void> {
  if (exiting) return;
  exiting = true;
  while (cleanups.length > 0) {
    await Promise.resolve().then(cleanups.pop()).catch(console.error);
  }
  process.stdout.write('', () => process.exit(code));
}

export function fail(error: unknown): Promise<void> {
  if (!exiting) console.error(error instanceof Problem ? error.message : error);
  return exit(1);
}

/** The id of npm, or of whoever has adopted its orphan. Between it and the script may be a shell. */
async function starterId(): Promise<number | undefined> {
  const [parent] = await findProcess('pid', process.ppid);
  return parent?.name === 'sh' ? parent.ppid : process.ppid;
}

/** A signal to npm alone does not get through its shell. */
async function endWithNpm(): Promise<void> {
  const npm = await starterId();
  while ((await starterId()) === npm) await setTimeout(2 * SECOND);
  await exit(1);
}

/** Runs a command-line script, and leaves nothing running however it ends. */
export function runScript(main: (args: string[]) => Promise<void>): void {
  Object.assign(process.env, NO_OUTSIDE_TRAFFIC);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exit(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', fail);
  if (process.env.npm_lifecycle_event) void endWithNpm();
  main(process.argv.slice(2)).then(() => exit(Number(process.exitCode ?? 0)), fail);
}
