import { constants } from 'node:os';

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

function fail(error: unknown): Promise<void> {
  if (!exiting) console.error(error instanceof Problem ? error.message : error);
  return exit(1);
}

/** Runs a command-line script, and leaves nothing running however it ends. */
export function runScript(main: (args: string[]) => Promise<void>): void {
  Object.assign(process.env, NO_OUTSIDE_TRAFFIC);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exit(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', fail);
  main(process.argv.slice(2)).then(() => exit(Number(process.exitCode ?? 0)), fail);
}
