import { sortKey, wordPrefixes } from '../search/words';

/** What a list is ordered and searched by. */
export function nameKeys(name: string): { sortKey: string; searchPrefixes: string[] } {
  return { sortKey: sortKey(name), searchPrefixes: wordPrefixes(name) };
}
