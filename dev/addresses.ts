import { DEV_PROJECT, portsAt, type Ports } from '@/dev/ports';
import { SERVER_LOCATION } from '@/domain/deployment';

/** Where a service of the current run answers. For code that runs in Node, not for the app. */
export function originOf(service: keyof Ports): string {
  const ports = portsAt(Number(process.env.TILIA_PORT_OFFSET ?? 0));
  return `http://${process.env.TILIA_HOST ?? '127.0.0.1'}:${ports[service]}`;
}

export function functionUrl(name: string): string {
  return `${originOf('functions')}/${DEV_PROJECT}/${SERVER_LOCATION}/${name}`;
}
