/** Paragraphs, simple lists and **bold**. The app and the public pages both draw from this. */
import { splitAtLinks, type TextPart } from './links';
import { BOLD, BULLET } from './plainText';

export interface Span extends TextPart {
  isBold: boolean;
}

interface ListItem {
  /** As it was typed, since "12. Januar" is a date and must not be renumbered. */
  number?: number;
  spans: Span[];
}

/** A paragraph's text keeps its single line breaks. */
export type Block =
  { kind: 'paragraph'; spans: Span[] } | { kind: 'bullets' | 'numbers'; items: ListItem[] };

const NUMBER = /^\s*([1-9]\d?)[.)]\s+(?=\S)/;

export function parseRichText(text: string): Block[] {
  return text
    .split(/\n\s*\n/)
    .filter((part) => part.trim() !== '')
    .flatMap((part) => runsOf(part.split('\n')))
    .map(({ kind, lines }) =>
      kind === 'paragraph'
        ? { kind, spans: spansOf(lines.join('\n')) }
        : { kind, items: lines.map(itemOf) },
    );
}

interface Run {
  kind: Block['kind'];
  lines: string[];
}

/** Neighbouring lines of one kind. */
function runsOf(lines: string[]): Run[] {
  // One numbered line alone is a sentence such as "1. August im Dorf".
  const hasNumbers = lines.filter((line) => NUMBER.test(line)).length > 1;
  const runs: Run[] = [];
  for (const line of lines) {
    const unlessBullet = hasNumbers && NUMBER.test(line) ? 'numbers' : 'paragraph';
    const kind = BULLET.test(line) ? 'bullets' : unlessBullet;
    const last = runs[runs.length - 1];
    if (last?.kind === kind) last.lines.push(line);
    else runs.push({ kind, lines: [line] });
  }
  return runs;
}

function itemOf(line: string): ListItem {
  const number = NUMBER.exec(line)?.[1];
  return number
    ? { number: Number(number), spans: spansOf(line.replace(NUMBER, '')) }
    : { spans: spansOf(line.replace(BULLET, '')) };
}

function spansOf(text: string): Span[] {
  return text
    .split(BOLD)
    .flatMap((piece, index) =>
      splitAtLinks(piece).map((part) => ({ ...part, isBold: index % 2 === 1 })),
    );
}
