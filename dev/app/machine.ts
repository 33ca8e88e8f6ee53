import { DEV_PROJECT, portsAt, type Ports } from '@/dev/ports';
import { SERVER_LOCATION } from '@/domain/deployment';

export interface DevMachine {
  host: string;
  ports: Ports;
}

/** The emulators run on the machine that serves the app, with their ports shifted alike. */
export function machineServing(appOrigin: string): DevMachine {
  const { hostname, port } = new URL(appOrigin);
  return { host: hostname, ports: portsAt(Number(port) - portsAt(0).app) };
}

export function functionsOriginOn({ host, ports }: DevMachine): string {
  return `http://${host}:${ports.functions}/${DEV_PROJECT}/${SERVER_LOCATION}`;
}
