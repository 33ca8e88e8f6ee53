import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { portsAt, type Ports } from '@/dev/ports';
import { Problem } from './script';

export const ROOT = path.resolve(__dirname, '../..');
export const LOOPBACK = '127.0.0.1';

const DEFAULT_OFFSETS = { dev: 0, test: 1700, bench: 1800, shots: 1900 };

/** A run may have this many sets of emulators, with ports that no other sandbox uses. */
export const LANES = 3;
const LANE_DISTANCE = 10_000;

/** The `TILIA_PORT_OFFSET` for a lane's process. Lane 0 is the open sandbox itself. */
export function offsetOfLane(lane: number): string {
  return String(Number(process.env.TILIA_PORT_OFFSET) + lane * LANE_DISTANCE);
}

/** The ports and the folder of one run, so that several runs can share a computer. */
export interface Sandbox {
  ports: Ports;
  folder: string;
  /** The address by which the app reaches this computer. */
  host: string;
  listenOn: string;
}

export function openSandbox(purpose: keyof typeof DEFAULT_OFFSETS, host = LOOPBACK): Sandbox {
  const offset = Number(process.env.TILIA_PORT_OFFSET || DEFAULT_OFFSETS[purpose]);
  if (offset % 100 !== 0 || offset < 0 || offset % LANE_DISTANCE > 1900) {
    throw new Problem('TILIA_PORT_OFFSET must be one of 0, 100, 200 … 1900.');
  }
  // Not a dot folder, in which the Functions emulator would notice no change.
  const folder = path.join(ROOT, 'sandboxes', `${purpose}-${offset}`);
  mkdirSync(folder, { recursive: true });
  // Test runners and the Cloud Functions find the sandbox through these.
  Object.assign(process.env, { TILIA_PORT_OFFSET: String(offset), TILIA_HOST: host });
  return { ports: portsAt(offset), folder, host, listenOn: host === LOOPBACK ? host : '0.0.0.0' };
}
