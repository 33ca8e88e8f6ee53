import { prefixesToFind } from '@/domain/words';
import type { Identified, Source } from '@/lib/sync/source';
import { listSource, type ListDescription } from './sources';

/** The list, narrowed by the longest word of a search. `useSearchResults` checks the others. */
export function searchSource<Row extends Identified & { searchPrefixes: string[] }>(
  list: ListDescription<Row>,
  search: string,
): Source<Row> {
  const whole = listSource(list);
  const prefixes = prefixesToFind(search);
  if (prefixes.length === 0) return whole;

  return listSource({
    ...list,
    filters: [...(list.filters ?? []), ['searchPrefixes', 'array-contains-any', prefixes]],
    // All searches share one cache, or typing would push the other lists off the disk.
    cache: {
      name: `search ${whole.cacheName}`,
      keeps: (row) => prefixes.some((prefix) => row.searchPrefixes.includes(prefix)),
    },
  });
}
