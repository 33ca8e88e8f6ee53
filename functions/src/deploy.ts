/** Turns what the areas declare into Firebase's functions. */
import compression from 'compression';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { Refusal } from '@/domain/refusal';
import type { CloudFunction, DocumentChange, HttpEndpoint, Schedule, Trigger } from './core/area';
import { toHttpsError } from './core/failures';
import type { ServerServices } from './core/services';
import type { MigrationGate } from './migrations/gate';
import { heartbeats, isProbe, noteTriggered } from './probes/probes';
import { answerProbe, PROBE_HEADER } from './probes/questions';

export type Secrets = NonNullable<GlobalOptions['secrets']>;

interface Setup {
  services: ServerServices;
  secrets: Secrets;
  gate: MigrationGate;
}

/** The most that an event-driven function may take. */
const timeoutSeconds = 540;

/** Without a maximum age, a browser would spend a round trip on a preflight before every call. */
const CORS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, *',
  'Access-Control-Max-Age': '86400',
};

/** Cloud Run sends an answer as it is, and a large group's roll call has over 100 kB. */
const compress = compression();

export function deploy(declared: CloudFunction, setup: Setup): object {
  switch (declared.kind) {
    case 'http':
      return deployHttp(declared, setup);
    case 'trigger':
      return deployTrigger(declared, setup);
    case 'schedule':
      return deploySchedule(declared, setup);
  }
}

/**
 * Calls too are deployed as plain HTTP functions. The CLI makes those public at every deployment,
 * but a callable only when it creates it, so a repeated first deployment would leave one private.
 */
function deployHttp(endpoint: HttpEndpoint, { services, secrets, gate }: Setup): object {
  const handle = endpoint.handlerWith(services);
  // `cors: false` keeps the emulator from answering preflights in the function's place.
  return onRequest({ invoker: 'public', cors: false, secrets }, async (request, response) => {
    if (request.method === 'OPTIONS') {
      response.set(CORS).sendStatus(204);
    } else if (await isProbe(request.get(PROBE_HEADER) ?? '')) {
      response.json(await answerProbe(services, request));
    } else if (await gate.isOpen()) {
      await new Promise((next) => compress(request, response, next));
      await handle(request, response);
    } else {
      response
        .set(CORS)
        .status(503)
        .json({ error: toHttpsError(new Refusal('busy')) });
    }
  });
}

function deployTrigger(trigger: Trigger, { services, secrets, gate }: Setup): object {
  const document = `${trigger.collection}/{id}` as const;
  const options = { document, retry: true, timeoutSeconds, secrets };
  async function handle(change: DocumentChange): Promise<void> {
    if (await isProbe(change.id)) return noteTriggered(change.id, trigger.name);
    await gate.untilOpen();
    await trigger.handle(services, change);
  }
  return trigger.on === 'created'
    ? onDocumentCreated(options, ({ params: { id }, data }) => handle({ id, after: data?.data() }))
    : onDocumentUpdated(options, ({ params: { id }, data }) =>
        handle({ id, before: data?.before.data(), after: data?.after.data() }),
      );
}

function deploySchedule(schedule: Schedule, { services, secrets, gate }: Setup): object {
  return onSchedule({ schedule: 'every 1 minutes', timeoutSeconds, secrets }, async () => {
    await heartbeats().doc(schedule.name).set({ at: services.now() });
    if (await gate.isOpen()) await schedule.handle(services);
    else warn('The server waits for `npm run admin -- migrate`');
  });
}
