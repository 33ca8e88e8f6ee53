import type { Command } from 'commander';
import { lengthOf, tidyLine } from '@/domain/text';
import { sortKey } from '@/domain/words';
import { changeWordList, readWordList } from '@/functions/src/cases/wordList';
import type { Terminal } from '../terminal';

const LIMITS = { entries: 2000, length: 50 };

export function addWordCommands(program: Command, { print, connect }: Terminal): void {
  const parent = program
    .command('words')
    .description('keep the list of words that make a post or comment wait for a moderator')
    .hook('preAction', connect);
  const printSize = ({ length }: string[]): void => print(`Entries on the list: ${length}.`);

  parent
    .command('list')
    .description('print the list, an entry a line')
    .action(async () => (await readWordList()).forEach((word) => print(word)));

  parent
    .command('add')
    .description('add words, or phrases in quotes')
    .argument('<words...>')
    .action((typed: string[]) =>
      changeWordList((words) => withWords(words, typed.map(tidyLine))).then(printSize),
    );

  parent
    .command('remove')
    .description('take entries off the list')
    .argument('<words...>')
    .action((typed: string[]) =>
      changeWordList((words) => withoutWords(words, typed)).then(printSize),
    );
}

/** Entries that differ only in letter case or accents are one. */
function bySpelling(words: string[]): Map<string, string> {
  return new Map(words.map((word) => [sortKey(word), word]));
}

function withWords(words: string[], added: string[]): string[] {
  for (const word of added) {
    if (sortKey(word) === '' || /[*,;]/.test(word)) {
      throw new Error(`"${word}" is not one word or phrase. Give each apart, without wildcards.`);
    }
    if (lengthOf(word) > LIMITS.length)
      throw new Error(`"${word}" is longer than ${LIMITS.length} characters.`);
  }
  const all = bySpelling([...words, ...added]);
  if (all.size > LIMITS.entries)
    throw new Error(`The list takes ${LIMITS.entries} entries at most.`);
  return [...all.values()].sort((one, other) => one.localeCompare(other));
}

function withoutWords(words: string[], removed: string[]): string[] {
  const rest = bySpelling(words);
  for (const [spelling, word] of bySpelling(removed)) {
    if (!rest.delete(spelling)) throw new Error(`"${word}" is not on the list.`);
  }
  return [...rest.values()];
}
