/** A workbook rather than CSV: its cells have a type, and it has no separator or encoding to guess. */
import { createHash } from 'node:crypto';
import readWorkbook from 'read-excel-file/node';
import writeWorkbook from 'write-excel-file/node';
import { groupBy } from '@/domain/groupBy';
import { inEveryLanguage, LANGUAGE_NAMES, LANGUAGES, type Translated } from '@/domain/language';
import { tidy } from '@/domain/text';
import { Problem } from '../script';
import type { SourceText } from './sources';

const HEADINGS = ['Key', ...LANGUAGES.map((language) => LANGUAGE_NAMES[language]), 'Version'];

/** The format "@" keeps Excel from reading what is typed later as a formula, a date or a number. */
const TEXT_CELL = { type: String, format: '@', wrap: true, alignVertical: 'top' } as const;

export interface SheetRow {
  number: number;
  key: string;
  texts: Translated;
  /** Of each text as it was handed out, which tells a correction from a text changed since. */
  versions: Translated;
}

export function versionOf(text: string): string {
  return createHash('sha256').update(tidy(text)).digest('hex').slice(0, 6);
}

export function sheetOf(sources: SourceText[]): Promise<Buffer> {
  const rows = groupBy(sources, ({ key }) => key).map((ofKey) => {
    const texts = LANGUAGES.map(
      (wanted) => ofKey.find(({ language }) => language === wanted)?.text ?? '',
    );
    return [ofKey[0]?.key ?? '', ...texts, texts.map(versionOf).join('-')];
  });
  return writeWorkbook(
    [
      HEADINGS.map((value) => ({ ...TEXT_CELL, value, fontWeight: 'bold' as const })),
      ...rows.map((row) => row.map((value) => ({ ...TEXT_CELL, value }))),
    ],
    { sheet: 'Tilia', stickyRowsCount: 1, columns: HEADINGS.map(() => ({ width: 44 })) },
  ).toBuffer();
}

/** Rows may be sorted or left out, and columns moved or added. */
export async function readSheet(file: string): Promise<SheetRow[]> {
  const sheets = await readWorkbook(file).catch((error: Error) => {
    throw new Problem(`${file} cannot be read as an Excel workbook (.xlsx): ${error.message}`);
  });
  const rows = sheets.flatMap(({ data }) =>
    rowsIn(data.map((row) => row.map((cell) => tidy(String(cell ?? ''))))),
  );
  if (rows.length === 0)
    throw new Problem(`${file} has no rows under the headings ${HEADINGS.join(', ')}.`);
  return rows;
}

function rowsIn(table: string[][]): SheetRow[] {
  const columnsNamed = (heading: string, row: string[]): number[] =>
    row.flatMap((cell, column) => (cell.toLowerCase() === heading.toLowerCase() ? [column] : []));
  const isHeader = (row: string[]): boolean =>
    HEADINGS.every((heading) => columnsNamed(heading, row).length > 0);
  const header = table.find(isHeader);
  if (!header) return [];
  const repeated = HEADINGS.find((heading) => columnsNamed(heading, header).length > 1);
  if (repeated) throw new Problem(`The column ${repeated} appears twice. Rename or delete one.`);

  return table.flatMap((row, index) => {
    const cell = (heading: string): string => row[columnsNamed(heading, header)[0] ?? -1] ?? '';
    const texts = inEveryLanguage((language) => cell(LANGUAGE_NAMES[language]));
    const isRemark = !cell('Version') && Object.values(texts).every((text) => !text);
    if (index < table.indexOf(header) || isHeader(row) || isRemark) return [];
    const versions = inEveryLanguage(
      (language) => cell('Version').split('-')[LANGUAGES.indexOf(language)] ?? '',
    );
    return [{ number: index + 1, key: cell('Key'), texts, versions }];
  });
}
