import { once } from 'node:events';
import { createServer } from 'node:net';
import findProcess from 'find-process';
import which from 'which';
import type { Ports } from '@/dev/ports';
import type { Sandbox } from './sandbox';
import { Problem } from './script';

/** The full path of the first of these programs that is installed. */
export function requireProgram(candidates: string[], advice: string): string {
  const found = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Problem(advice);
  return found;
}

async function isFree(port: number, host: string): Promise<boolean> {
  const probe = createServer().listen(port, host);
  return once(probe, 'listening').then(
    () => once(probe.close(), 'close').then(() => true),
    () => false,
  );
}

async function holderOf(port: number): Promise<string> {
  const [holder] = await findProcess('port', port, { logLevel: 'error' });
  return holder ? `process ${holder.pid}: ${holder.cmd.slice(0, 100)}` : 'another program';
}

export async function requireFreePorts(sandbox: Sandbox, services: (keyof Ports)[]): Promise<void> {
  const portsByHolder = new Map<string, number[]>();
  for (const port of services.map((service) => sandbox.ports[service])) {
    if (await isFree(port, sandbox.listenOn)) continue;
    const holder = await holderOf(port);
    portsByHolder.set(holder, [...(portsByHolder.get(holder) ?? []), port]);
  }
  if (portsByHolder.size === 0) return;
  const lines = [...portsByHolder].map(([holder, ports]) => `  ${ports.join(', ')} by ${holder}\n`);
  throw new Problem(
    `These ports are taken:\n${lines.join('')}Free them, or set TILIA_PORT_OFFSET to another multiple of 100.`,
  );
}
