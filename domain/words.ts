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

function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/\p{L}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

function wordsIn(text: string, apostrophe: ' ' | '' = ' '): string[] {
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

/** Orders as a phone book does when compared letter by letter, by the first text, then the next. */
export function sortKey(...texts: string[]): string {
  // Two spaces come before one space and a letter: every Meier is ahead of Meier-Huber.
  return texts.map((text) => fold(wordsIn(text, '').join(' '))).join('  ');
}

/** What a list is ordered and searched by. */
export function nameKeys(name: string): { sortKey: string; searchPrefixes: string[] } {
  return { sortKey: sortKey(name), searchPrefixes: wordPrefixes(name) };
}
