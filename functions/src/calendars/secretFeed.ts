import { Refusal, refuseUnless } from '@/domain/refusal';
import type { HttpEndpoint } from '../core/area';
import { digest } from '../core/secrets';
import type { Context, ServerServices } from '../core/services';
import { ownerOfKey, type FeedOwner } from './feedKeys';

export interface FeedFile {
  /** Its Content-Type, and whatever else it needs. */
  headers: Record<string, string>;
  /** Refuses with `notFound` when the owner is gone. */
  write(ownerId: string, context: Context): Promise<string>;
}

interface FeedAnswer {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export interface SecretFeed<FileName> extends HttpEndpoint {
  urlOf(services: ServerServices, key: string, file: FileName): string;
  /** The whole request without HTTP around it. */
  answer(services: ServerServices, path: string, ifNoneMatch?: string): Promise<FeedAnswer>;
}

const KEY_AND_FILE = /\/(\w{1,100})\/([^/]+)$/;

// No cache may answer by itself, or a replaced key and a hidden post would live on in it.
const ALWAYS = { 'Cache-Control': 'private, no-cache', 'X-Content-Type-Options': 'nosniff' };

/** An HTTP function that serves `/<key>/<file>` to whoever knows the key. */
export function secretFeed<FileName extends string>(
  name: string,
  kind: FeedOwner['kind'],
  files: Record<FileName, FeedFile>,
): SecretFeed<FileName> {
  const filesByName = new Map(Object.entries<FeedFile>(files));

  async function serve(services: ServerServices, path: string, known = ''): Promise<FeedAnswer> {
    const [, key = '', fileName = ''] = KEY_AND_FILE.exec(path) ?? [];
    const file = filesByName.get(fileName);
    const owner = file && (await ownerOfKey(key));
    refuseUnless(file && owner?.kind === kind, 'notFound');

    const body = await file.write(owner.ownerId, { services, now: services.now() });
    const headers = { ...ALWAYS, ...file.headers, ETag: `"${digest(body)}"` };
    const isKnown = known.includes(headers.ETag);
    return isKnown ? { status: 304, headers, body: '' } : { status: 200, headers, body };
  }

  const answer: SecretFeed<FileName>['answer'] = (...request) => serve(...request).catch(refused);
  return {
    kind: 'http',
    name,
    answer,
    urlOf: (services, key, file) => `${services.functionUrl(name)}/${key}/${file}`,
    handlerWith: (services) => async (request, response) => {
      const known = request.get('If-None-Match');
      const { status, headers, body } = await answer(services, request.path, known);
      response.status(status).set(headers).send(body);
    },
  };
}

/** Without words, since a group's website would show them to visitors of any language. */
function refused(error: unknown): FeedAnswer {
  if (!(error instanceof Refusal)) throw error;
  const headers = { ...ALWAYS, 'Content-Type': 'text/plain' };
  return { status: error.code === 'notFound' ? 404 : 429, headers, body: '' };
}
