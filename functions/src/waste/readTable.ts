/** A table of date and kind, as Excel saves it or puts it on the clipboard. */
import { CsvError, parse, type Info } from 'csv-parse/sync';
import { dequal } from 'dequal';
import { Refusal, refuseUnless, type RefusalCode } from '@/domain/refusal';
import { shortened, tidyLine } from '@/domain/text';
import { wholeDay } from '@/domain/time/days';
import { namesOf } from './dateWords';
import { dayReaderFor, looksLikeDate } from './tableDates';
import type { TitledDates } from './wasteFiles';

const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_COLUMNS = 50;
const QUOTED_LENGTH = 60;

/** "12.1.27 Papier", as it is typed or copied from a PDF. */
const DATE_THEN_KIND = /^((?:\p{L}+[., ]+)?\d\d?\. ?\d\d?\. ?\d+):? (\p{L}.*)$/u;

const KIND_HEADING =
  /abfall|abfuhr|sammlung|fraktion|^art$|^was$|déchet|collecte|rifiut|raccolta|^t[iy]p|kind|waste/i;

interface Row {
  line: number;
  cells: string[];
}

/** Rows above the first date are its title and header. A doubtful row refuses the whole table. */
export function readTable(text: string, range: { from: number; to: number }): TitledDates {
  const all = rowsOf(text);
  const dateAt =
    mostOf(columnsOf(all), (at) => all.filter(({ cells }) => looksLikeDate(cells[at]))) ?? 0;
  const hasDate = ({ cells }: Row): boolean => looksLikeDate(cells[dateAt]);
  const start = all.findIndex(
    (row) => hasDate(row) && (isEntry(row) || /^\d/.test(row.cells[dateAt] ?? '')),
  );
  refuseUnless(start >= 0, 'tableEmpty');

  const header = all.slice(0, start).findLast(hasSeveralCells)?.cells ?? [];
  const rows = all.slice(start).filter(({ cells }) => !dequal(cells, header));
  const kindAt = kindColumn(rows.filter(hasDate), header, dateAt);
  // A month's name between the dates, or a remark below them.
  const isRemark = (row: Row): boolean => !hasDate(row) && !row.cells[kindAt];
  const readDay = dayReaderFor(rows.map(({ cells }) => cells[dateAt] ?? ''));

  const dates = rows
    .filter((row) => !isRemark(row))
    .map((row) => {
      const [day, title] = [readDay(row.cells[dateAt] ?? ''), row.cells[kindAt] ?? ''];
      if (day === 'ambiguous') throw refusalAt(row, 'tableDateAmbiguous');
      if (day === 'invalid' || day < range.from || day >= range.to)
        throw refusalAt(row, 'tableDateInvalid');
      if (!isWord(title)) throw refusalAt(row, 'tableKindMissing');
      return { ...wholeDay(day), title, cancelled: false };
    });
  const month = new RegExp(`^${namesOf('month')}(?: \\d+)?$`, 'iu');
  const remarks = rows.filter(isRemark).map(textOf);
  return { dates, unreadable: remarks.filter((remark) => !month.test(remark)) };
}

/** Split by the delimiter that gives the most rows a date and something beside it. */
function rowsOf(text: string): Row[] {
  const lines = text.replace(/\r\n?/g, '\n');
  const delimiter = mostOf(DELIMITERS, (one) =>
    split(lines, one, false).filter(({ cells }) => cells.length > 1 && cells.some(looksLikeDate)),
  );
  try {
    return split(lines, delimiter, true).map((row) => {
      const typed = hasSeveralCells(row) ? null : DATE_THEN_KIND.exec(row.cells[0] ?? '');
      return typed ? { ...row, cells: typed.slice(1) } : row;
    });
  } catch (error) {
    throw error instanceof CsvError ? new Refusal('tableBroken') : error;
  }
}

function split(text: string, delimiter: string | undefined, heedsQuotes: boolean): Row[] {
  const records = parse(heedsQuotes ? text : text.replaceAll('"', ''), {
    delimiter,
    bom: true,
    info: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
  }) as unknown as { record: string[]; info: Info }[];
  return records
    .map(({ record, info }) => ({
      line: info.lines,
      cells: record.map(tidyLine),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

/**
 * Columns of weekdays, months, numbers or one repeated text are passed over. Any other could say
 * "cancelled" or name another zone, so it is not.
 */
function kindColumn(entries: Row[], header: string[], dateAt: number): number {
  const dateWord = new RegExp(`^(?:${namesOf('weekday')}|${namesOf('month')}|KW ?\\d+)$`, 'iu');
  const valuesIn = (at: number): string[] => [
    ...new Set(entries.map(({ cells }) => cells[at] ?? '')),
  ];
  const others = columnsOf(entries).filter((at) => at !== dateAt);
  refuseUnless(!others.some((at) => valuesIn(at).some(looksLikeDate)), 'tableColumnsUnclear');

  const withText = others.filter((at) =>
    valuesIn(at).some((cell) => /\p{L}/u.test(cell) && !dateWord.test(cell)),
  );
  if (withText.length <= 1) return withText[0] ?? -1;
  const [kindAt, ...rivals] = withText.filter((at) => KIND_HEADING.test(header[at] ?? ''));
  const isRestConstant = withText.every((at) => at === kindAt || valuesIn(at).length === 1);
  refuseUnless(
    kindAt !== undefined && rivals.length === 0 && isRestConstant,
    'tableColumnsUnclear',
  );
  return kindAt;
}

function columnsOf(rows: Row[]): number[] {
  const filled = new Set(
    rows.flatMap(({ cells }) => cells.flatMap((cell, at) => (cell ? at : []))),
  );
  refuseUnless(filled.size <= MAX_COLUMNS, 'tableColumnsUnclear');
  return [...filled];
}

/** The first of the options that finds the most. */
function mostOf<Option>(
  options: Option[],
  find: (option: Option) => unknown[],
): Option | undefined {
  const counts = options.map((option) => find(option).length);
  return options[counts.indexOf(Math.max(...counts))];
}

const isWord = (cell: string): boolean => /\p{L}{2}/u.test(cell);
const hasSeveralCells = ({ cells }: Row): boolean => cells.filter(Boolean).length > 1;
const isEntry = (row: Row): boolean => hasSeveralCells(row) && row.cells.some(looksLikeDate);
const textOf = ({ cells }: Row): string =>
  shortened(cells.filter(Boolean).join(' '), QUOTED_LENGTH);

function refusalAt(row: Row, code: RefusalCode): Refusal {
  return new Refusal(code, { line: row.line, value: textOf(row) });
}
