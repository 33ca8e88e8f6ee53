import { FieldPath, getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import { collection, regions } from '../core/collections';
import { countOf, STEP_SIZE } from '../core/paging';
import { transact, type Transaction } from '../core/transaction';
import type { MigrationStep } from './step';
import { STEPS } from './steps';

/** `migrations/progress`. Version 1 has no such document. */
interface Progress {
  doneSteps: string[];
  /** For the step under way: by collection, the path of the last document that it has migrated. */
  cursors: Record<string, string>;
}

const migrations = collection<Progress>('migrations');
const progressRef = (): DocumentReference<Progress> => migrations().doc('progress');

async function readProgress(tx: Transaction): Promise<Progress> {
  return (await tx.get(progressRef())) ?? { doneSteps: [], cursors: {} };
}

/** The steps that this database still needs. */
export async function pendingSteps(steps = STEPS): Promise<MigrationStep[]> {
  const { doneSteps } = await transact(readProgress);
  return steps.filter(({ name }) => !doneSteps.includes(name));
}

/** Nothing is stored before the first region, so a database without one needs no step. */
export async function markCurrentIfEmpty(): Promise<boolean> {
  const { empty } = await regions().limit(1).get();
  if (empty) await progressRef().set({ doneSteps: STEPS.map(({ name }) => name), cursors: {} });
  return empty;
}

export async function isDataCurrent(): Promise<boolean> {
  return (await pendingSteps()).length === 0 || markCurrentIfEmpty();
}

export function countDocuments(collectionName: string): Promise<number> {
  return countOf(getFirestore().collectionGroup(collectionName));
}

interface Run {
  now(): number;
  report(progress: string): void;
}

/** Runs the pending steps. Each page commits with its progress, so it can stop anywhere. */
export async function migrate({ now, report }: Run, steps = STEPS): Promise<void> {
  for (const step of await pendingSteps(steps)) {
    for (const name of Object.keys(step.collections)) {
      let count = 0;
      const nextPage = (): Promise<number> => transact((tx) => migratePage(tx, step, name, now()));
      for (let size = await nextPage(); size > 0; size = await nextPage()) {
        count += size;
        report(`${step.name}: ${count} ${name} checked`);
      }
    }
    await transact(async (tx) => {
      const { doneSteps } = await readProgress(tx);
      if (doneSteps.includes(step.name)) return;
      tx.set(progressRef(), { doneSteps: [...doneSteps, step.name], cursors: {} });
    });
  }
}

/** Returns how many documents it went through: none when the collection is done. */
async function migratePage(
  tx: Transaction,
  step: MigrationStep,
  name: string,
  now: number,
): Promise<number> {
  const { doneSteps, cursors } = await readProgress(tx);
  // A second run of the command may have overtaken this one.
  if (doneSteps.includes(step.name)) return 0;

  const page = getFirestore()
    .collectionGroup(name)
    .orderBy(FieldPath.documentId())
    .limit(step.pageSize ?? STEP_SIZE);
  const docs = await tx.query(cursors[name] ? page.startAfter(cursors[name]) : page);
  await Promise.all(
    docs.map((doc) => step.collections[name]?.(doc.data() as never, { tx, ref: doc.ref, now })),
  );

  const last = docs.at(-1);
  if (last) tx.set(progressRef(), { doneSteps, cursors: { ...cursors, [name]: last.ref.path } });
  return docs.length;
}
