import { DEV_PROJECT, portsAt, type Ports } from '@/dev/ports';
import { SERVER_LOCATION } from '@/domain/deployment';

/** Where a service of the current run answers. For code that runs in Node, not for the app. */
export function originOf(service: keyof Ports): string {
  const { TILIA_HOST = '127.0.0.1', TILIA_PORT_OFFSET = '0' } = process.env;
  return `http://${TILIA_HOST}:${portsAt(Number(TILIA_PORT_OFFSET))[service]}`;
}

export function functionUrl(name: string): string {
  return `${originOf('functions')}/${DEV_PROJECT}/${SERVER_LOCATION}/${name}`;
}
