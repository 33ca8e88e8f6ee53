import { gunzipSync, gzipSync } from 'node:zlib';
import { dayOf } from '@/domain/time/days';
import { pageCache, type PageCache } from './pageCache';
import { transact } from './transaction';

export interface Rendered {
  body: string;
  /** When time alone outdates it, if that is before midnight. */
  validUntil?: number;
}

/** A scope's pages share a document, which holds 1 MiB. One that does not fit is not kept. */
const MAX_CACHED_BYTES = 1_000_000;

function validPages(cache: PageCache | undefined, now: number): NonNullable<PageCache['pages']> {
  const all = Object.entries(cache?.pages ?? {});
  return Object.fromEntries(all.filter(([, { validUntil }]) => validUntil > now));
}

/** A page, or a part of one, in one read, unless what it shows has changed since it was last rendered. */
export async function cachedPage(
  { scope, name, now }: { scope: string; name: string; now: number },
  render: () => Promise<Rendered>,
): Promise<string> {
  const ref = pageCache().doc(scope);
  const before = (await ref.get()).data();
  const cached = validPages(before, now)[name];
  if (cached) return gunzipSync(cached.body).toString();

  const { body, validUntil = Infinity } = await render();
  const page = { body: gzipSync(body), validUntil: Math.min(validUntil, dayOf(now, 1)) };
  await transact(async (tx) => {
    const cache = await tx.get(ref);
    const pages = { ...validPages(cache, now), [name]: page };
    const bytes = Object.values(pages).reduce((sum, one) => sum + one.body.length, 0);
    // What changed during the rendering may be missing from it.
    const isCurrent = cache?.revision === before?.revision;
    const isNeeded = !validPages(cache, now)[name];
    if (isCurrent && isNeeded && bytes <= MAX_CACHED_BYTES) tx.set(ref, { ...cache, pages });
  });
  return body;
}
