import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { ROOT } from '../sandbox';
import { Problem, runScript } from '../script';
import { correctionsIn } from './corrections';
import { readSheet, sheetOf } from './sheet';
import { readSources, rewrittenSources } from './sources';

const CATALOGUE = path.join(ROOT, 'domain/i18n/texts');

async function exportTexts(file: string): Promise<void> {
  await writeFile(file, await sheetOf(readSources(CATALOGUE)), { flag: 'wx' }).catch(
    (error: Error) => {
      throw new Problem(`Name a new file in a folder that exists. ${error.message}`);
    },
  );
  console.log(`Wrote ${file}.`);
}

async function importTexts(file: string): Promise<void> {
  const corrections = correctionsIn(await readSheet(file), readSources(CATALOGUE));
  for (const [filepath, code] of rewrittenSources(corrections)) {
    await writeFile(filepath, await format(code, { ...(await resolveConfig(filepath)), filepath }));
  }
  corrections.forEach(({ key, language, text }) => console.log(`${key} (${language}): ${text}`));
  console.log(`Texts changed: ${corrections.length}`);
}

runScript(async ([command, file]) => {
  if (command === 'export' && file?.endsWith('.xlsx')) return exportTexts(file);
  if (command === 'import' && file) return importTexts(file);
  throw new Problem('Usage: npm run texts -- export|import FILE.xlsx');
});
