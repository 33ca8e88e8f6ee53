import type { DocumentReference } from 'firebase-admin/firestore';
import type { Case } from '@/domain/moderation/case';
import { findWholeWords } from '@/domain/words';
import { collection } from '../core/collections';
import { transact, type Transaction } from '../core/transaction';
import { logStep, readOrOpenCase, storeCase, type Change, type CaseTarget } from './cases';
import { notifyAuthor, notifyModerators } from './notices';

interface WordList {
  words: string[];
}

const wordLists = collection<WordList>('wordLists');
const wordListRef = (): DocumentReference<WordList> => wordLists().doc('operator');

export async function readWordList(): Promise<string[]> {
  return (await wordListRef().get()).data()?.words ?? [];
}

/** For the operator's command. Returns the new list. */
export function changeWordList(revise: (words: string[]) => string[]): Promise<string[]> {
  return transact(async (tx) => {
    const words = revise((await tx.get(wordListRef()))?.words ?? []);
    tx.set(wordListRef(), { words });
    return words;
  });
}

/** An import checks many texts in one commit. */
const readByCommit = new WeakMap<Transaction, string[]>();

/** What an official group writes never waits: it may be an alert. */
export async function listedWordsIn(
  tx: Transaction,
  { author, evidence }: CaseTarget,
): Promise<string[]> {
  if (author.authorGroup?.officialFor) return [];
  const words = readByCommit.get(tx) ?? (await readWordList());
  readByCommit.set(tx, words);
  return findWholeWords(`${evidence.title}\n${evidence.body}`, words);
}

interface Hold extends Partial<Pick<Case, 'statusBefore' | 'isUnannounced'>> {
  words: string[];
}

/** Puts a text with listed words before the moderators. The caller stores it as hidden. */
export async function holdForReview(
  target: CaseTarget,
  { words, ...hold }: Hold,
  change: Change,
): Promise<void> {
  const before = await readOrOpenCase(target, change);
  const held: Case = { ...before, ...hold, state: 'open', hiddenBy: 'wordList' };
  storeCase(held, change);
  logStep(held.id, { step: 'held', text: words.join(', '), evidence: target.evidence }, change);
  notifyModerators(held, 'textHeld', change);
  await notifyAuthor(held, { outcome: 'held' }, change);
}
