import type { DocumentData } from 'firebase-admin/firestore';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Callable } from './callable';
import type { JobKind } from './jobs';
import type { ServerServices } from './services';

/** What one folder of the server contributes. */
export interface Area {
  endpoints: Endpoint[];
  jobs: JobKind<unknown>[];
  catchUp?: CatchUp;
}

/** Run by the schedule every minute, to do the work of triggers that were lost. */
export type CatchUp = (services: ServerServices) => Promise<void>;

export type Endpoint = Callable<never, unknown> | CloudFunction;

/** Each is a Cloud Run service of its own. Calls need none, since they share a few. */
export type CloudFunction = HttpEndpoint | Trigger | Schedule;

export type HttpHandler = (...exchange: Parameters<HttpsFunction>) => void | Promise<void>;

export interface HttpEndpoint {
  kind: 'http';
  name: string;
  handlerWith(services: ServerServices): HttpHandler;
}

export interface DocumentChange {
  id: string;
  before?: DocumentData;
  after?: DocumentData;
}

/** It arrives at least once and in any order, and again after a failure. */
export interface Trigger {
  kind: 'trigger';
  name: string;
  collection: string;
  on: 'created' | 'updated';
  handle(services: ServerServices, change: DocumentChange): Promise<void>;
}

/** It runs every minute. */
export interface Schedule {
  kind: 'schedule';
  name: string;
  handle(services: ServerServices): Promise<void>;
}
