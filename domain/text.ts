// Not `\p{Cs}`: for phones, Babel rewrites that to match the character before a half as well.
const SURROGATES = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

function withoutHalvesOfEmoji(text: string): string {
  return text.replace(SURROGATES, '$1');
}

// Control characters, and marks that reverse the text around them.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\u202A-\u202E\u2066-\u2069\uFFFE\uFFFF]/gu;

/** Text as it is stored: composed, trimmed, and with one kind of line break. */
export function tidy(text: string): string {
  const lines = text.replace(/\r\n?/g, '\n');
  return withoutHalvesOfEmoji(lines).replace(UNPRINTABLE, '').normalize('NFC').trim();
}

export function tidyLine(text: string): string {
  return tidy(text).replace(/\s+/g, ' ');
}

/** For a number or an address, which picks up invisible marks when it is copied. Prose needs them. */
export function withoutInvisible(text: string): string {
  return text.replace(/\p{Default_Ignorable_Code_Point}/gu, '').trim();
}

/** The length that limits and counters go by. Text past a limit is refused, never cut. */
export function lengthOf(text: string): number {
  return [...text].length;
}

/** The start of a text on one line, cut between words where it has any. */
export function excerpt(text: string, maxLength: number): string {
  const line = tidyLine(text);
  if (lengthOf(line) <= maxLength) return line;
  const start = [...line].slice(0, maxLength).join('');
  return `${start.replace(/[.,;:]? \S*$/, '')}…`;
}

/** For text from a file, whose writer cannot be asked to keep to a limit. */
export function shortened(text: string, maxLength: number): string {
  // No character takes more than two code units, so the rest of a huge text need not be looked at.
  const start = [...text.slice(0, 2 * maxLength + 1)];
  return start.length <= maxLength ? text : `${start.slice(0, maxLength - 1).join('')}…`;
}
