/** What a list is ordered and searched by. */
export function nameKeys(name: string): { sortName: string; searchWords: string[] } {
  const sortName = name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return { sortName, searchWords: sortName.split(' ') };
}
