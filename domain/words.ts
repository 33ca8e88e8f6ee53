/**
 * Firestore cannot search text. So the server stamps a document with the beginnings of its words,
 * a query asks for one typed word among them, and the device checks the other words.
 */

/** Longer words are looked up by their beginning, which keeps the stamps small. */
const MAX_PREFIX_LENGTH = 12;

const APOSTROPHES = /['’‘`´ʼ]/g;

/** Letters that Unicode does not take apart into a base and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/\p{L}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export function wordsIn(text: string, apostrophe: ' ' | '' = ' '): string[] {
  return text.replace(APOSTROPHES, apostrophe).match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
}

/** Zürich is both `zurich` and `zuerich`. */
function spellingsOf(word: string): string[] {
  const spelledOut = word.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
  return [...new Set([fold(word), fold(spelledOut)])];
}

/** D'Exemple is found as `d`, as `exemple` and as `dexemple`. */
function spellingsIn(text: string): string[] {
  return [...new Set([...wordsIn(text), ...wordsIn(text, '')])].flatMap(spellingsOf);
}

function prefixesOf(spelling: string): string[] {
  const letters = [...spelling].slice(0, MAX_PREFIX_LENGTH);
  return letters.map((_, index) => letters.slice(0, index + 1).join(''));
}

/** What to stamp on a document, so that it is found by the beginning of any word of `text`. */
export function wordPrefixes(text: string): string[] {
  return [...new Set(spellingsIn(text).flatMap(prefixesOf))];
}

/** What to ask for with `array-contains-any`: the longest typed word. Empty if there is none. */
export function prefixesToFind(typed: string): string[] {
  const [longest = ''] = wordsIn(typed).sort((one, other) => other.length - one.length);
  return [...new Set(spellingsOf(longest).flatMap((spelling) => prefixesOf(spelling).slice(-1)))];
}

/** Whether each typed word begins some word of the text. */
export function matchesSearch(text: string, typed: string): boolean {
  const spellings = spellingsIn(text);
  const beginsAWord = (start: string): boolean => spellings.some((one) => one.startsWith(start));
  return wordsIn(typed).every((word) => spellingsOf(word).some(beginsAWord));
}

// Such as a soft hyphen, which would split a word without showing.
const INVISIBLE = /\p{Cf}/gu;

/** Those of the words or phrases that the text has whole, whatever the letter case and accents. */
export function findWholeWords(text: string, wanted: string[]): string[] {
  if (wanted.length === 0) return [];
  const spelled = (words: string): string[][] =>
    wordsIn(words.replace(INVISIBLE, '')).map(spellingsOf);
  const positions = new Map<string, Set<number>>();
  spelled(text).forEach((spellings, position) =>
    spellings.forEach((one) => positions.set(one, (positions.get(one) ?? new Set()).add(position))),
  );
  const standsAt = (spellings: string[], position: number): boolean =>
    spellings.some((one) => positions.get(one)?.has(position));
  return wanted.filter((phrase) => {
    const [first = [], ...rest] = spelled(phrase);
    return first
      .flatMap((one) => [...(positions.get(one) ?? [])])
      .some((start) => rest.every((word, index) => standsAt(word, start + 1 + index)));
  });
}

/** Orders as a phone book does when compared letter by letter, by the first text, then the next. */
export function sortKey(...texts: string[]): string {
  // Two spaces come before one space and a letter: every Meier is ahead of Meier-Huber.
  return texts.map((text) => fold(wordsIn(text, '').join(' '))).join('  ');
}

/** What a list is ordered and searched by. */
export function nameKeys(name: string): { sortKey: string; searchPrefixes: string[] } {
  return { sortKey: sortKey(name), searchPrefixes: wordPrefixes(name) };
}
