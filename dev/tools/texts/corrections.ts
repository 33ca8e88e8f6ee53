import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { tidy } from '@/domain/text';
import { Problem } from '../script';
import { versionOf, type SheetRow } from './sheet';
import type { SourceText } from './sources';

/** Stray braces count too, so that a placeholder with one missing is noticed. */
const placeholdersOf = (text: string): string =>
  [...new Set(text.match(/{{[^{}]*}}|[{}]|\$t\(/g))].sort().join(' ');

/** The texts that the proofreader has changed. One mistake refuses the whole sheet. */
export function correctionsIn(rows: SheetRow[], sources: SourceText[]): SourceText[] {
  const corrections = new Map<SourceText, string>();
  const mistakes: string[] = [];
  for (const { number, key, texts, versions } of rows) {
    for (const language of LANGUAGES) {
      const text = texts[language];
      if (versionOf(text) === versions[language]) continue;
      const source = sources.find((one) => one.key === key && one.language === language);
      if (source && text === (corrections.get(source) ?? tidy(source.text))) continue;

      const mistake =
        source && corrections.has(source)
          ? 'An earlier row corrects this text differently.'
          : mistakeIn(text, versions[language], source);
      if (mistake) mistakes.push(`Row ${number} (${key}), ${LANGUAGE_NAMES[language]}: ${mistake}`);
      else if (source) corrections.set(source, text);
    }
  }
  if (mistakes.length > 0) throw new Problem([...mistakes, 'Nothing was changed.'].join('\n'));
  return [...corrections].map(([source, text]) => ({ ...source, text }));
}

function mistakeIn(text: string, version: string, source: SourceText | undefined): string | null {
  if (!source) return 'The catalogue has no text with this key.';
  if (!text) return 'The text is missing.';
  if (versionOf(source.text) !== version) {
    return `The catalogue has changed too, to "${source.text}". Put that into the cell, and correct it in the source.`;
  }
  const [expected, found] = [source.text, text].map(placeholdersOf);
  if (found !== expected) {
    return `Placeholders must stay as they are. Expected ${expected || 'none'}, found ${found || 'none'}.`;
  }
  return source.language === 'de' && text.includes('ß') ? 'Swiss spelling has ss for ß.' : null;
}
