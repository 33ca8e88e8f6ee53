import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Ports } from '@/dev/ports';
import { requireFreePorts } from './prerequisites';
import type { Sandbox } from './sandbox';

/** Answers on the service's port for as long as the script runs. */
export async function serve(
  sandbox: Sandbox,
  service: keyof Ports,
  app: RequestListener,
): Promise<void> {
  await requireFreePorts(sandbox, [service]);
  await once(createServer(app).listen(sandbox.ports[service], sandbox.listenOn), 'listening');
}
