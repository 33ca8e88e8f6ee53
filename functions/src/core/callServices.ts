/** Serves many calls from one Cloud Function, which tells them apart by their path. */
import { onCall, type CallableRequest, type Request } from 'firebase-functions/https';
import type { CallService } from '@/domain/contract';
import { refuseUnless } from '@/domain/refusal';
import type { HttpEndpoint, HttpHandler } from './area';
import type { Callable, Caller } from './callable';
import { toHttpsError } from './failures';
import type { ServerServices } from './services';

type Call = Callable<never, unknown>;

export function callServices(calls: Call[]): HttpEndpoint[] {
  return [...new Set(calls.map(({ service }) => service))].map((name) => ({
    kind: 'http',
    name,
    handlerWith: (services) => onlyPlainData(dispatcher(name, calls, services)),
  }));
}

function dispatcher(service: CallService, calls: Call[], services: ServerServices): HttpHandler {
  return onCall(async ({ auth, data, rawRequest }: CallableRequest<never>) => {
    try {
      const name = rawRequest.path.split('/').at(-1) || service;
      const call = calls.find((one) => one.service === service && one.name === name);
      refuseUnless(call, 'notFound');
      const caller: Caller = {
        userId: auth?.uid ?? null,
        sessionId: auth?.token.sessionId,
        address: addressOf(rawRequest),
      };
      return await call.run(services, caller, data);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

export function addressOf(request: Request): string {
  // Google's front end appends the address it saw; earlier entries are the client's own claims.
  return (request.get('x-forwarded-for') ?? '').replace(/.*,/, '').trim();
}

/** Far deeper than any call's input. */
const MAX_DEPTH = 20;

function isPlain(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if (depth > MAX_DEPTH || '@type' in value) return false;
  return Object.values(value).every((inner) => isPlain(inner, depth + 1));
}

/**
 * The SDK unpacks a call before any schema sees it, and answers very deep nesting or an unknown
 * `@type` with an internal error. Such a call goes on without its input, which the schema refuses.
 */
function onlyPlainData(handler: HttpHandler): HttpHandler {
  return (request, response) => {
    if (!isPlain(request.body)) request.body = { data: null };
    return handler(request, response);
  };
}
