/** "à" merges with a name's article: à Delémont, au Noirmont, aux Breuleux. */
export function atPlace(name: string): string {
  return `à ${name}`.replace(/^à Le /, 'au ').replace(/^à Les /, 'aux ');
}

/** "lundi 1er février": only the first day of a month is an ordinal. */
export function withOrdinalFirst(date: string): string {
  return date.replace(/\b1(?=\s)/g, '1er');
}
