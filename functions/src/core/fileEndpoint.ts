import { pipeline } from 'node:stream/promises';
import { MINUTE } from '@/domain/durations';
import { Refusal } from '@/domain/refusal';
import type { HttpEndpoint, HttpHandler } from './area';
import { addressOf } from './callServices';
import { networkOf } from './rateLimit';
import { digest } from './secrets';
import type { Context, ServerServices } from './services';

export interface ServedFile {
  /** Its Content-Type, and whatever else it needs. */
  headers: Record<string, string>;
  body: string;
  /** 200 unless given. */
  status?: number;
  /** A file of the media store, which is passed on in place of the body. */
  sourceUrl?: string;
}

interface FileAnswer extends ServedFile {
  status: number;
}

export interface FileEndpoint extends HttpEndpoint {
  /** A request without HTTP around it. */
  answer(services: ServerServices, path: string, ifNoneMatch?: string): Promise<FileAnswer>;
}

/** For one network. Calendar services fetch for many people from a few addresses. */
export const FETCHES_A_MINUTE = 120;

// No cache may answer by itself, or a replaced key and a hidden post would live on in it.
const ALWAYS = { 'Cache-Control': 'private, no-cache', 'X-Content-Type-Options': 'nosniff' };

/** An error has no body, since a website would show it to visitors of any language. */
function refusedWith(status: number): FileAnswer {
  return { status, headers: { ...ALWAYS, 'Content-Type': 'text/plain' }, body: '' };
}

/** Counts in the instance's memory: in Firestore, counting would cost more than serving. */
function fetchLimit(): (address: string, now: number) => boolean {
  const counts = new Map<string, number>();
  let endsAt = 0;
  return (address, now) => {
    if (now >= endsAt) {
      counts.clear();
      endsAt = now + MINUTE;
    }
    const network = networkOf(address);
    const count = (counts.get(network) ?? 0) + 1;
    counts.set(network, count);
    return count <= FETCHES_A_MINUTE;
  };
}

async function send(
  file: FileAnswer,
  ...[request, response]: Parameters<HttpHandler>
): Promise<void> {
  const { status, headers, body, sourceUrl } = file;
  const source = sourceUrl ? await fetch(sourceUrl, { signal: AbortSignal.timeout(MINUTE) }) : null;
  if (source && !source.ok) return send(refusedWith(502), request, response);

  response.status(status).set(headers);
  if (source?.body) {
    // A visitor may leave before the file is through. The pipeline then closes both ends.
    await pipeline(source.body as unknown as AsyncIterable<Uint8Array>, response).catch(() => {});
  } else {
    response.send(body);
  }
}

/** An HTTP function that serves files without an account. `find` may refuse with `notFound`. */
export function fileEndpoint(
  name: string,
  find: (path: string, context: Context) => Promise<ServedFile>,
): FileEndpoint {
  async function answer(services: ServerServices, path: string, known = ''): Promise<FileAnswer> {
    try {
      const { status = 200, ...file } = await find(path, { services, now: services.now() });
      const ETag = `"${digest(file.sourceUrl ?? file.body)}"`;
      const headers = { ...ALWAYS, ...file.headers, ETag };
      const isKnown = status === 200 && known.includes(ETag);
      return isKnown ? { status: 304, headers, body: '' } : { ...file, status, headers };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return refusedWith(error.code === 'notFound' ? 404 : 429);
    }
  }

  return {
    kind: 'http',
    name,
    answer,
    handlerWith(services) {
      const isAllowed = fetchLimit();
      return async (request, response) => {
        const file = isAllowed(addressOf(request), services.now())
          ? await answer(services, request.path, request.get('If-None-Match'))
          : refusedWith(429);
        await send(file, request, response);
      };
    },
  };
}
