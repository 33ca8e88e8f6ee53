import { parse } from 'csv-parse/sync';

import { DirectoryError } from './DirectoryError';

/** What each column is called: in the current edition first, then in older ones. */
const HEADINGS = {
  postalCode: ['PLZ4', 'PLZ'],
  name: ['Gemeindename'],
  id: ['BFS-Nr'],
  canton: ['Kantonskürzel'],
};
const DELIMITERS = [';', ',', '\t', '|'];
const MAX_TITLE_LINES = 50;

export type Column = keyof typeof HEADINGS;

export interface Header {
  line: number;
  delimiter: string;
  cells: string[];
}

const COLUMNS = Object.keys(HEADINGS) as Column[];

function simplify(heading: string): string {
  return heading
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

function isHeadingOf(column: Column, cell: string): boolean {
  return HEADINGS[column].map(simplify).includes(simplify(cell));
}

/** Where a column stands. It must be there exactly once. */
export function positionOf(column: Column, { cells, line }: Header): number {
  const [position, repeat] = cells.flatMap((cell, at) => (isHeadingOf(column, cell) ? [at] : []));
  const heading = HEADINGS[column].join(' or ');
  if (position === undefined) {
    throw new DirectoryError(`The column ${heading} is missing among ${cells.join(', ')}.`, line);
  }
  if (repeat !== undefined) throw new DirectoryError(`The column ${heading} appears twice.`, line);
  return position;
}

/** The first line that names several of the columns, with the separator that splits it. */
export function findHeader(lines: string[]): Header {
  for (const [index, text] of lines.slice(0, MAX_TITLE_LINES + 1).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parse(text, { delimiter, trim: true, skip_records_with_error: true });
      const named = COLUMNS.filter((column) => cells.some((cell) => isHeadingOf(column, cell)));
      if (named.length > 1) return { line: index + 1, delimiter, cells };
    }
  }
  const headings = COLUMNS.map((column) => HEADINGS[column][0]).join(', ');
  throw new DirectoryError(
    `This is not swisstopo's postal code directory: no line names the columns ${headings}.`,
  );
}
