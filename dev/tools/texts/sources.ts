/** The catalogue as its source files have it, so that a text can be replaced where it stands. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { isLanguage, type Language } from '@/domain/language';

/** Codes for date-fns, which a proofreader would take for mistakes. */
const NOT_WORDS = 'dates.patterns.';

export interface SourceText {
  key: string;
  language: Language;
  text: string;
  literal: ts.StringLiteralLike;
}

export function readSources(folder: string): SourceText[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts'))
    .sort()
    .flatMap((name) => textsInFile(path.join(folder, name), name.split(path.sep).slice(0, -1)))
    .filter(({ key }) => !key.startsWith(NOT_WORDS));
}

function textsInFile(file: string, folders: string[]): SourceText[] {
  const source = ts.createSourceFile(
    file,
    readFileSync(file, 'utf8'),
    ts.ScriptTarget.Latest,
    true,
  );
  const texts: SourceText[] = [];

  function visit(node: ts.Node, names: string[]): void {
    const language = names.at(-1);
    if (ts.isVariableDeclaration(node) || ts.isPropertyAssignment(node)) {
      const name = node.name.getText().replaceAll("'", '');
      if (node.initializer) visit(node.initializer, [...names, name]);
    } else if (ts.isStringLiteralLike(node) && isLanguage(language)) {
      texts.push({ key: names.slice(0, -1).join('.'), language, text: node.text, literal: node });
    } else {
      node.forEachChild((child) => visit(child, names));
    }
  }

  visit(source, folders);
  return texts;
}

/** The new content of each file that holds one of these texts. */
export function rewrittenSources(texts: SourceText[]): Map<string, string> {
  const files = new Map<string, string>();
  // From the end, so that the positions of the others stay right.
  for (const { literal, text } of texts.toSorted(
    (one, other) => other.literal.end - one.literal.end,
  )) {
    const source = literal.getSourceFile();
    const code = files.get(source.fileName) ?? source.text;
    files.set(
      source.fileName,
      code.slice(0, literal.getStart()) + JSON.stringify(text) + code.slice(literal.end),
    );
  }
  return files;
}
