import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSheet as readCells } from 'read-excel-file/node';
import writeWorkbook from 'write-excel-file/node';
import { correctionsIn } from '@/dev/tools/texts/corrections';
import { readSheet, sheetOf } from '@/dev/tools/texts/sheet';
import { readSources, rewrittenSources } from '@/dev/tools/texts/sources';
import * as texts from '@/domain/i18n/texts';

const SOURCE = `export const shop = {
  sum: { en: '=1+1', de: '+41 79', fr: '01.02', it: '007' },
  hello: { en: 'Hello {{name}}', de: 'Grüezi {{name}}', fr: 'Salut {{name}}\u00a0!', it: 'Ciao {{name}}' },
} as const;`;
const [KEY, GERMAN, FRENCH] = [0, 1, 2];

const folder = mkdtempSync(path.join(tmpdir(), 'texts-'));
const [sourceFile, sheetFile] = ['shop.ts', 'texts.xlsx'].map((name) => path.join(folder, name));

beforeEach(async () => {
  writeFileSync(sourceFile, SOURCE);
  writeFileSync(sheetFile, await sheetOf(readSources(folder)));
});
afterAll(() => rmSync(folder, { recursive: true }));

/** The source after a proofreader has put this into the row of `hello`. */
async function proofread(column, text, rearrange = (rows) => rows) {
  const rows = await readCells(sheetFile);
  rows[2][column] = text;
  await writeWorkbook(rearrange(rows)).toFile(sheetFile);
  return rewrittenSources(correctionsIn(await readSheet(sheetFile), readSources(folder))).get(
    sourceFile,
  );
}

test('the sheet holds every text of the catalogue, and changes none when it comes back untouched', async () => {
  const sources = readSources('domain/i18n/texts');
  writeFileSync(sheetFile, await sheetOf(sources));
  const rows = await readSheet(sheetFile);
  const wordsIn = (node) =>
    typeof node === 'string' ? [node.trim()] : Object.values(node).flatMap(wordsIn);
  const catalogue = { ...texts, dates: { ...texts.dates, patterns: {} } };
  const distinct = (words) => [...new Set(words)].sort();
  expect(distinct(rows.flatMap((row) => wordsIn(row.texts)))).toEqual(distinct(wordsIn(catalogue)));
  expect(correctionsIn(rows, sources)).toEqual([]);
});

test('what looks like a formula, a date or a number stays text', async () => {
  expect((await readCells(sheetFile))[1].slice(1, 5)).toEqual(['+41 79', '01.02', '007', '=1+1']);
});

test('a correction replaces just its text, however the sheet was rearranged', async () => {
  const rearrange = (rows) => [
    ['Checked by Vreni'],
    [],
    ...rows.map((row) => ['ok', ...row.reverse()]),
  ];
  expect(await proofread(GERMAN, ' Hoi "{{name}}" \\ $& ', rearrange)).toBe(
    SOURCE.replace("'Grüezi {{name}}'", () => String.raw`"Hoi \"{{name}}\" \\ $&"`),
  );
});

test.each([
  [
    GERMAN,
    'Hoi {{Name}}',
    'Row 3 (shop.hello), Deutsch: Placeholders must stay as they are. Expected {{name}}, found {{Name}}.',
  ],
  [FRENCH, 'Salut', 'Row 3 (shop.hello), Français: Placeholders must stay'],
  [FRENCH, 'Salut {{name}} {ami}', 'Placeholders must stay'],
  [GERMAN, '', 'The text is missing'],
  [GERMAN, 'Gruß, {{name}}', 'Swiss spelling'],
])('column %d with "%s" is refused', async (column, text, message) => {
  await expect(proofread(column, text)).rejects.toThrow(message);
});

test('a correction under an unknown key is refused', async () => {
  const misname = (rows) => rows.with(2, rows[2].with(KEY, 'shop.hallo'));
  await expect(proofread(GERMAN, 'Hoi {{name}}', misname)).rejects.toThrow('no text with this key');
});

test('an old sheet undoes no newer text, and a text changed on both sides is refused', async () => {
  writeFileSync(sourceFile, SOURCE.replace('Salut', 'Bonjour'));
  expect(await proofread(GERMAN, 'Hoi {{name}}')).toMatch(/Hoi.*Bonjour/);
  await expect(proofread(FRENCH, 'Coucou {{name}}')).rejects.toThrow('has changed too');
});

test('a file that is no workbook is refused', async () => {
  await expect(readSheet(sourceFile)).rejects.toThrow('cannot be read as an Excel workbook');
});
