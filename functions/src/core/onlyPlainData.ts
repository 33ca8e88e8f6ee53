import type { HttpsFunction } from 'firebase-functions/https';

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
export function onlyPlainData(callable: HttpsFunction): HttpsFunction {
  const screened = (...[request, response]: Parameters<HttpsFunction>): void | Promise<void> => {
    if (!isPlain(request.body)) request.body = { data: null };
    return callable(request, response);
  };
  return Object.assign(screened, callable);
}
