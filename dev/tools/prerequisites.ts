import { once } from 'node:events';
import { createServer } from 'node:net';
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

export async function requireFreePorts(sandbox: Sandbox, services: (keyof Ports)[]): Promise<void> {
  for (const service of services) {
    const port = sandbox.ports[service];
    const probe = createServer().listen(port, sandbox.listenOn);
    await once(probe, 'listening').catch(() => {
      throw new Problem(
        `Port ${port} is taken: stop what uses it, or set TILIA_PORT_OFFSET to another multiple of 100.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
