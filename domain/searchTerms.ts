/**
 * Search by parts of words. A text is stamped with each run of four letters in its words, a query
 * asks for several runs of the typed words at once, and `hasWords` checks what comes back.
 */
import { fold, wordsIn } from './words';

const RUN = 4;

/** A map rather than a list: Firestore can match many keys at once, but only one element of a list. */
export type Terms = Record<string, true>;

/** Endings that turn a singular into a plural, or back where the plural does not contain it. */
const INFLECTIONS: [ending: RegExp, replacements: string[]][] = [
  [/[a-z]$/, ['$&s']], // Velos, vélos, bikes
  [/[b-df-hj-np-tv-z]$/, ['$&en', '$&er', '$&es']], // Uhren, Kinder, boxes
  [/[elr]$/, ['$&n']], // Katzen
  [/in$/, ['innen']], // Helferinnen
  [/ei$/, ['eier', 'eien']], // Eier, Bäckereien
  [/u$/, ['uen', 'ux']], // Frauen, jeux
  [/al$/, ['aux']], // chevaux
  [/aux$/, ['al']],
  [/y$/, ['ies']], // puppies
  [/ies$/, ['y']],
  [/[oe]$/, ['i']], // gatti, cani
  [/i$/, ['o', 'e']],
  [/a$/, ['e']], // sedie
  [/e$/, ['a']],
  [/([cg])[ao]$/, ['$1he', '$1hi']], // barche, giochi
  [/([cg])h[ei]$/, ['$1a', '$1o']],
];

/** Articles and prepositions of the four languages. */
const FILLERS = new Set(
  `a an the for of
   der die das den dem ein eine einen für von zum zur
   le la les un une des du de pour à au aux
   il lo gli uno una di per da`.split(/\s+/),
);

const HYPHENS = /[-\u2010\u2011\u00ad]/g;

/** Makes one spelling of Zürich, Zuerich and Zurich, once they are folded. */
const withoutUmlautE = (word: string): string => word.replace(/([aou])e/g, '$1');

/** E-Bike counts as `e`, `bike` and `ebike`. */
function foldedWordsIn(text: string): string[] {
  return [...new Set([...wordsIn(text), ...wordsIn(text.replace(HYPHENS, ''), '')].map(fold))];
}

function formsOf(word: string): string[] {
  const inflected = INFLECTIONS.flatMap(([ending, replacements]) =>
    ending.test(word) ? replacements.map((one) => word.replace(ending, one)) : [],
  );
  return [...new Set([word, ...inflected].flatMap((form) => [form, withoutUmlautE(form)]))];
}

function runsIn(word: string): string[] {
  const letters = [...word];
  return letters.slice(RUN - 1).map((_, at) => letters.slice(at, at + RUN).join(''));
}

/** Fewer letters than a run find the start of a word, and three also its end: Rad finds Fahrrad. */
function edgesOf(word: string): string[] {
  const letters = [...withoutUmlautE(word)];
  const starts = [1, 2, 3].map((length) => letters.slice(0, length));
  return [...starts, letters.slice(-3)].map((edge) => edge.join(''));
}

/** What to stamp on a document, from the first words of its text up to `limit` terms. */
export function termsOf(text: string, limit?: number): Terms {
  const terms = foldedWordsIn(text).flatMap((word) => [
    ...edgesOf(word),
    ...formsOf(word).flatMap(runsIn),
  ]);
  const distinct = [...new Set(terms)].filter(Boolean).slice(0, limit);
  return Object.fromEntries(distinct.map((term) => [term, true]));
}

/** "un vélo pour enfant" should find "Vélo d’enfant". Fillers alone still begin words. */
function typedWords(typed: string): string[] {
  const keywords = wordsIn(
    typed.replace(/\S+/g, (word) => (FILLERS.has(word.toLowerCase()) ? '' : word)),
  );
  const words = keywords.length > 0 ? keywords : wordsIn(typed);
  return words.map(fold).map(withoutUmlautE).filter(Boolean);
}

/** The terms that every match has. The words take turns, so the first few terms cover them all. */
export function termsToFind(typed: string): string[] {
  const terms = typedWords(typed).flatMap((word) => {
    const runs = runsIn(word);
    const covering = [runs.at(-1) ?? word, ...runs.filter((_, at) => at % RUN === 0)];
    return covering.map((term, turn) => ({ term, turn }));
  });
  return [...new Set(terms.sort((one, other) => one.turn - other.turn).map(({ term }) => term))];
}

/** Whether each typed word is part of some word of the text, in the singular or the plural. */
export function hasWords(text: string, typed: string): boolean {
  const words = foldedWordsIn(text);
  const isPartOf = (word: string, part: string): boolean =>
    [...part].length < RUN
      ? edgesOf(word).includes(part)
      : formsOf(word).some((form) => form.includes(part));
  return typedWords(typed).every((part) => words.some((word) => isPartOf(word, part)));
}
