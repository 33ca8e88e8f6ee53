import { dequal } from 'dequal';

import type { Identified } from './source';

type Compare<Row> = (one: Row, other: Row) => number;

/** The stretch of a list that one listener speaks for. A missing end is open. */
export interface Stretch<Row> {
  after: Row | undefined;
  last: Row | undefined;
}

export function isWithin<Row>(row: Row, stretch: Stretch<Row>, compare: Compare<Row>): boolean {
  const { after, last } = stretch;
  return (!after || compare(row, after) > 0) && (!last || compare(row, last) <= 0);
}

/** Whether the stretch knows what comes right after the row. */
export function continuesAfter<Row>(
  row: Row,
  stretch: Stretch<Row>,
  compare: Compare<Row>,
): boolean {
  const { after, last } = stretch;
  return (!after || compare(row, after) >= 0) && (!last || compare(row, last) < 0);
}

/** The list with a stretch replaced. What did not change keeps its identity, and is not redrawn. */
export function withPage<Row extends Identified>(
  rows: Row[],
  page: Row[],
  stretch: Stretch<Row>,
  compare: Compare<Row>,
): Row[] {
  const others = new Map(rows.map((row) => [row.id, row]));
  const fresh = page.map((row) => {
    const known = others.get(row.id);
    others.delete(row.id);
    return known && dequal(known, row) ? known : row;
  });
  const outside = [...others.values()].filter((row) => !isWithin(row, stretch, compare));
  const merged = [...outside, ...fresh].sort(compare);
  const isSame = merged.length === rows.length && merged.every((row, at) => row === rows[at]);
  return isSame ? rows : merged;
}
