import type { ServerServices } from './services';

/** One Cloud Function: a callable, an HTTP function, a trigger or a schedule. */
export interface Endpoint {
  name: string;
  deploy(services: ServerServices): object;
}
