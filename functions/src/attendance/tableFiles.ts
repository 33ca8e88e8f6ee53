import Mustache from 'mustache';
import { chunksOf } from '@/domain/chunks';
import type { Language } from '@/domain/language';

/** A page has room only for the short form of a cell that has two. */
export type Cell = string | number | { long: string; short: string };

export interface Table {
  title: string;
  subtitle: string;
  header: Cell[];
  rows: Cell[][];
  /** Explains the short forms. */
  legend?: string;
}

/** Excel would run these as formulas, or turn them into numbers and dates. */
const MISREAD_BY_EXCEL = /^\s*[=+\-@＝＋－＠]|^\d[\d\s.,:/'%eE+-]*$/;

function csvCell(cell: Cell): string {
  if (typeof cell === 'number') return String(cell);
  const text = typeof cell === 'string' ? cell : cell.long;
  return `"${MISREAD_BY_EXCEL.test(text) ? "'" : ''}${text.replaceAll('"', '""')}"`;
}

/** Swiss Excel splits at semicolons, and reads UTF-8 only after a byte order mark. */
export function csvOf({ header, rows }: Table): string {
  return `\uFEFF${[header, ...rows].map((row) => `${row.map(csvCell).join(';')}\r\n`).join('')}`;
}

/** More columns than this need the paper's long side. */
const UPRIGHT_COLUMNS = 8;
/** Further columns go into a table of their own, which repeats the first. */
const COLUMNS_A_SHEET = 32;

const PAGE = `<!doctype html>
<html lang="{{language}}">
<meta charset="utf-8">
<title>{{title}}</title>
<style>
  @page { size: A4 {{#isWide}}landscape{{/isWide}}; margin: 14mm }
  body { font: 10pt/1.3 system-ui, sans-serif; color: #000; background: #fff }
  h1 { margin: 0; font-size: 16pt }
  table { width: 100%; margin-top: 12pt; border-collapse: collapse }
  table + table { break-before: page }
  tr { break-inside: avoid }
  th, td { padding: 3pt 4pt; border: 0.5pt solid #888; text-align: left }
  {{#isWide}}table { width: auto } th + th span { writing-mode: vertical-rl; max-height: 45mm; font-size: 8pt }{{/isWide}}
</style>
<h1>{{title}}</h1>
<p>{{subtitle}}</p>
{{#legend}}<p>{{.}}</p>{{/legend}}
{{#sheets}}
<table>
<thead><tr>{{#header}}<th><span>{{.}}</span></th>{{/header}}</tr></thead>
{{#rows}}<tr>{{#.}}<td>{{.}}</td>{{/.}}</tr>
{{/rows}}
</table>
{{/sheets}}
</html>
`;

export function pageOf({ header, rows, ...texts }: Table, language: Language): string {
  const shortened = (cell: Cell = ''): string =>
    typeof cell === 'object' ? cell.short : String(cell);
  const sheets = chunksOf([...header.keys()].slice(1), COLUMNS_A_SHEET).map((columns) => {
    const part = (row: Cell[]): string[] => [0, ...columns].map((index) => shortened(row[index]));
    return { header: part(header), rows: rows.map(part) };
  });
  return Mustache.render(PAGE, {
    ...texts,
    language,
    sheets,
    isWide: header.length > UPRIGHT_COLUMNS,
  });
}
