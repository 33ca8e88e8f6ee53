import type { ChildProcess } from 'node:child_process';
import { createWriteStream, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { DEV_PROJECT, type Ports } from '@/dev/ports';
import { requireFreePorts, requireProgram } from './prerequisites';
import { start } from './processes';
import { LOOPBACK, ROOT, type Sandbox } from './sandbox';
import { fail, onExit, Problem } from './script';

export interface EmulatorOptions {
  /** Also serves the bundle that `bundleDevServer` has left in the sandbox. */
  functions?: boolean;
  /** Loads the data from this folder, and saves it there on exit. */
  keepDataIn?: string;
  onOutput?(line: string): void;
}

const DATABASE_PORTS: (keyof Ports)[] = ['firestore', 'auth', 'hub', 'websocket'];
const FUNCTIONS_PORTS: (keyof Ports)[] = ['functions', 'eventarc', 'tasks', 'debugger'];

const JAVA_OPTIONS = [
  // In a run of minutes, deep inlining and the parallel collector cost more than they save.
  '-XX:MaxInlineLevel=5 -XX:FreqInlineSize=70 -XX:InlineSmallCode=600',
  '-XX:+UseSerialGC -Xmn256m',
  process.platform === 'linux' ? '-XX:+UseTransparentHugePages' : '',
  process.env.JAVA_TOOL_OPTIONS,
];

const TUNING = {
  // By default the CLI lists the functions over a random port from 8000 up, and waits only 10 s.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  JAVA_TOOL_OPTIONS: JAVA_OPTIONS.join(' '),
};

function writeJson(file: string, content: object): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(content, null, 2));
}

/** The CLI takes ports only from a firebase.json, so each sandbox gets its own. */
function writeConfig({ folder, ports, listenOn }: Sandbox): void {
  const at = (port: number, host = LOOPBACK) => ({ host, port });
  writeJson(path.join(folder, 'firebase.json'), {
    firestore: { rules: path.join(ROOT, 'firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      firestore: { ...at(ports.firestore, listenOn), websocketPort: ports.websocket },
      auth: at(ports.auth, listenOn),
      functions: at(ports.functions, listenOn),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
}

/**
 * A temp folder of its own keeps the CLI from finding, and exporting, another sandbox's emulators.
 * Settings of its own keep it from the developer's Google login and from fetching its daily news.
 */
function isolateCli(): Record<string, string> {
  const home = mkdtempSync(path.join(tmpdir(), 'tilia-'));
  onExit(() => rmSync(home, { recursive: true, force: true }));
  writeJson(path.join(home, 'configstore/firebase-tools.json'), { motd: { fetched: Date.now() } });
  return { TMPDIR: home, XDG_CONFIG_HOME: home };
}

const hubOf = ({ ports }: Sandbox): string => `http://${LOOPBACK}:${ports.hub}`;

/** Saves what `keepDataIn` loads. It is the request that `firebase emulators:export` makes. */
export async function exportData(sandbox: Sandbox, folder: string): Promise<void> {
  const response = await fetch(`${hubOf(sandbox)}/_admin/export`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ path: folder }),
  });
  if (!response.ok) throw new Problem(`The data was not saved: ${await response.text()}`);
}

/** A CLI that crashes leaves Java behind, outside the group that the supervisor stops. */
async function endJavaWith(sandbox: Sandbox, cli: ChildProcess): Promise<void> {
  const running = await fetch(`${hubOf(sandbox)}/emulators`);
  const { firestore } = (await running.json()) as { firestore: { pid: number } };
  cli.once('exit', () => {
    try {
      process.kill(firestore.pid, 'SIGKILL');
    } catch {
      // It has ended already, as it should.
    }
  });
}

/** Resolves once the emulators answer, and points firebase-admin at them from then on. */
export async function startEmulators(
  sandbox: Sandbox,
  { functions = false, keepDataIn, onOutput }: EmulatorOptions = {},
): Promise<void> {
  const { folder, ports } = sandbox;
  requireProgram(['java'], 'Java is missing: install a JDK, which the Firestore emulator runs on.');
  const cli = requireProgram(
    ['firebase'],
    'The Firebase CLI is missing: install it with `npm install -g firebase-tools@14`.',
  );
  await requireFreePorts(sandbox, [...DATABASE_PORTS, ...(functions ? FUNCTIONS_PORTS : [])]);
  writeConfig(sandbox);

  const args = ['emulators:start', '--project', DEV_PROJECT, '--only'];
  args.push(functions ? 'auth,firestore,functions' : 'auth,firestore');
  // With a debugger port, one process serves every function in turn: one cold start, not dozens.
  if (functions) args.push('--inspect-functions', String(ports.debugger));
  if (keepDataIn) args.push('--import', keepDataIn, '--export-on-exit');

  // Detached, so that the terminal's Ctrl-C does not reach the CLI on top of the supervisor's.
  const emulators = start(cli, args, {
    cwd: folder,
    env: { ...TUNING, ...isolateCli() },
    detached: true,
    all: true,
    buffer: false,
  });
  const logFile = path.join(folder, 'emulators.log');
  const log = createWriteStream(logFile);
  await new Promise<void>((resolve, reject) => {
    const giveUp = () => reject(new Problem(`The emulators did not start: see ${logFile}.`));
    createInterface(emulators.all!).on('line', (coloured) => {
      const line = stripVTControlCharacters(coloured);
      log.write(`${line}\n`);
      onOutput?.(line);
      if (line.includes('Failed to load function definition')) giveUp();
      if (line.includes('All emulators ready')) resolve();
    });
    void emulators.then(giveUp);
  });
  await endJavaWith(sandbox, emulators);
  void emulators.then(() => fail(new Problem(`The emulators have stopped: see ${logFile}.`)));

  Object.assign(process.env, {
    GCLOUD_PROJECT: DEV_PROJECT,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  });
}
