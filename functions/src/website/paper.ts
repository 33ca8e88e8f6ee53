/** What fits on A4. A page has no script to measure with, so these are cautious estimates. */

/** Within the margins, in points. */
const SHEET = { width: 515, height: 760 };
/** As parts of the type size. The width allows for a broad typeface and for ragged lines. */
const CHARACTER = { width: 0.6, height: 1.3 };

/** In points. */
function heightOf(text: string, typeSize: number, characterWidth = CHARACTER.width): number {
  const perLine = SHEET.width / (typeSize * characterWidth);
  const lines = text
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / perLine)), 0);
  return lines * typeSize * CHARACTER.height;
}

const POSTER = { textSizes: [20, 17, 14, 12], smallest: 10, frame: 210, picture: 150 };
const BOLD_WIDTH = 0.75;

/** The largest type in which a poster stays on one sheet. No text is cut, and no word of the title. */
export function posterTypeSizes(
  title: string,
  texts: string[],
  hasPicture: boolean,
): { title: number; text: number } {
  const longestWord = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const unbroken = Math.floor(SHEET.width / (longestWord * BOLD_WIDTH));
  const titleSize = (size: number): number => Math.max(size, Math.min(2 * size + 4, unbroken));
  const room = SHEET.height - POSTER.frame - (hasPicture ? POSTER.picture : 0);
  const fits = (size: number): boolean =>
    heightOf(title, titleSize(size), BOLD_WIDTH) + heightOf(texts.join('\n'), size) <= room;
  const text = POSTER.textSizes.find(fits) ?? POSTER.smallest;
  return { title: titleSize(text), text };
}

export const WEEK_TYPE_SIZE = 14;

/** The frame includes what the break between the sheets wastes. */
const WEEK = { sheets: 2, frame: 170, heading: 34, gap: 4 };

export interface Ranked {
  /** Where paper runs out, the lower ranks stay. */
  rank: number;
  printedText: string;
}

/** Those entries of the week's sections that two sheets hold. */
export function fittingTwoSheets(sections: Ranked[][]): Set<Ranked> {
  let room = WEEK.sheets * SHEET.height - WEEK.frame - sections.length * WEEK.heading;
  const fitting = new Set<Ranked>();
  for (const entry of sections.flat().sort((one, other) => one.rank - other.rank)) {
    const height = heightOf(entry.printedText, WEEK_TYPE_SIZE) + WEEK.gap;
    if (height > room) continue;
    room -= height;
    fitting.add(entry);
  }
  return fitting;
}
