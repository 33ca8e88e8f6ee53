import { CsvError, parse } from 'csv-parse/sync';

import { DirectoryError } from './DirectoryError';
import { findHeader, positionOf, type Column, type Header } from './header';

export type Row = Record<Column, string> & { line: number };

function decodeLines(bytes: Uint8Array): string[] {
  const text = new TextDecoder().decode(bytes);
  if (!text.trim()) throw new DirectoryError('The file is empty.');

  const lines = text.normalize('NFC').split(/\r*\n|\r/);
  const garbled = lines.findIndex((line) => line.includes('\uFFFD'));
  if (garbled >= 0) {
    throw new DirectoryError(
      'This is not UTF-8 text. Use the unzipped CSV file, or save it as "CSV UTF-8".',
      garbled + 1,
    );
  }
  return lines;
}

function recordsBelow(header: Header, lines: string[]): { cells: string[]; line: number }[] {
  const records: { cells: string[]; line: number }[] = [];
  let line = header.line + 1;
  try {
    parse(lines.slice(header.line).join('\n'), {
      delimiter: header.delimiter,
      relax_column_count: true,
      trim: true,
      on_record: (record, { lines: linesRead }) => {
        records.push({ cells: record.map((cell) => cell.replace(/\s+/g, ' ').trim()), line });
        line = header.line + linesRead + 1;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new DirectoryError('A quotation mark is out of place or never closed.', line);
  }
  return records;
}

/** Spreadsheets pad rows with empty cells, which do not count. */
function filledWidth(cells: string[]): number {
  return cells.findLastIndex(Boolean) + 1;
}

/** The directory's rows as text, wherever the header and its columns stand. */
export function readRows(bytes: Uint8Array): Row[] {
  const lines = decodeLines(bytes);
  const header = findHeader(lines);
  const width = filledWidth(header.cells);
  const positions = (['id', 'name', 'canton', 'postalCode'] as const).map((column) =>
    positionOf(column, header),
  );

  return recordsBelow(header, lines)
    .filter(({ cells }) => cells.some(Boolean) && cells.join() !== header.cells.join())
    .map(({ cells, line }) => {
      if (cells.length < width || filledWidth(cells) > width) {
        throw new DirectoryError(`Expected ${width} columns, found ${filledWidth(cells)}.`, line);
      }
      const [id = '', name = '', canton = '', postalCode = ''] = positions.map((at) => cells[at]);
      return { line, id, name, canton, postalCode };
    });
}
